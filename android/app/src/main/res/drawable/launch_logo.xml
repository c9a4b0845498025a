<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, inside the 192 dp mask of the splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group
        android:translateX="64"
        android:translateY="64">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M15,0 H49 A15,15 0 0 1 64,15 V49 A15,15 0 0 1 49,64 H15 A15,15 0 0 1 0,49 V15 A15,15 0 0 1 15,0 Z" />
        <path
            android:pathData="M14,50 L32,13 L50,50"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M32,18 L32,38"
            android:strokeColor="#A5F3FC"
            android:strokeWidth="2" />
        <path
            android:fillColor="#A5F3FC"
            android:pathData="M32,52 L27.4,43.5 A5.2,5.2 0 1 1 36.6,43.5 Z" />
    </group>
</vector>
