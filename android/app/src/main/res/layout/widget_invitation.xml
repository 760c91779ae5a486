<!-- Shown in the widget picker, and until the JavaScript has drawn the widget. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/paper"
    android:gravity="center"
    android:padding="14dp"
    android:text="@string/widget_invitation"
    android:textColor="@color/ink"
    android:textSize="14sp" />
