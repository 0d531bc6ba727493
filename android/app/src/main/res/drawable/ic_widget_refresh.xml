<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M19.05,14.57a7.5,7.5 0 1 1 -1.75,-7.87l2.2,2.3 M19.5,4v5h-5"
        android:strokeWidth="2"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
