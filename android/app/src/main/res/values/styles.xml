<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The system draws the launch screen in this colour too. -->
        <item name="android:windowBackground">@color/paper</item>
        <!-- The caret, selection handles and dialog buttons. -->
        <item name="colorAccent">@color/seal</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
