<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only to load the JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
