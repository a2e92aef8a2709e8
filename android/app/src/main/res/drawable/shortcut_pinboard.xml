<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/background"
        android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0z" />
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M4,4h6v6H4V4M14,4h6v6h-6V4M4,14h6v6H4v-6M14,14h6v6h-6v-6"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
