<resources>
    <string name="app_name">Civil Code</string>
</resources>
