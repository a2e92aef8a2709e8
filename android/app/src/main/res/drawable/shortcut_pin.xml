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
            android:pathData="M8,3h8M9.5,3v6.5L6,15h12l-3.5,-5.5V3M12,15v6"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
