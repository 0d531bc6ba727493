<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M36,19h32a8,8 0 0 1 8,8v46a8,8 0 0 1 -8,8h-32a8,8 0 0 1 -8,-8v-46a8,8 0 0 1 8,-8z" />
        <path
            android:fillColor="#F59E0B"
            android:pathData="M53,19h15v28l-7.5,-6.5l-7.5,6.5z" />
        <path
            android:fillColor="#93B8FF"
            android:pathData="M24,31.5h9a3,3 0 0 1 0,6h-9a3,3 0 0 1 0,-6z M24,47h9a3,3 0 0 1 0,6h-9a3,3 0 0 1 0,-6z M24,62.5h9a3,3 0 0 1 0,6h-9a3,3 0 0 1 0,-6z" />
    </group>
</vector>
