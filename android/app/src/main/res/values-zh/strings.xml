<resources>
    <string name="app_name">民法典</string>
</resources>
