<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25"
        android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M36,19h16v27l7,-6l7,6v-27h2a8,8 0 0 1 8,8v46a8,8 0 0 1 -8,8h-32a8,8 0 0 1 -8,-8v-46a8,8 0 0 1 8,-8z M23,31.5h12a3,3 0 0 1 0,6h-12a3,3 0 0 1 0,-6z M23,47h12a3,3 0 0 1 0,6h-12a3,3 0 0 1 0,-6z M23,62.5h12a3,3 0 0 1 0,6h-12a3,3 0 0 1 0,-6z" />
    </group>
</vector>
