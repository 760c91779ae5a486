<!-- An open book. The status bar uses only its shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M2,4.5 Q7,3.5 11.2,6 V20 Q7,17.5 2,18.5 Z M22,4.5 Q17,3.5 12.8,6 V20 Q17,17.5 22,18.5 Z" />
</vector>
