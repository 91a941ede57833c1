<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54 31l19 7v15c0 12-8 20-19 25c-11-5-19-13-19-25V38z M42 55h5l4-10l6 18l4-8h5"
        android:strokeColor="#60a5fa"
        android:strokeWidth="3.6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
