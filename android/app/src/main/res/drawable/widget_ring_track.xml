<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M50,4.5a45.5,45.5 0 0 1 0,91a45.5,45.5 0 0 1 0,-91z"
        android:strokeWidth="9"
        android:strokeColor="@color/border" />
</vector>
