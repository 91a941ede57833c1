<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26.5">
        <path
            android:pathData="M54 31l19 7v15c0 12-8 20-19 25c-11-5-19-13-19-25V38z M42 55h5l4-10l6 18l4-8h5"
            android:strokeColor="#ffffff"
            android:strokeWidth="4.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
