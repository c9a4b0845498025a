<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="19">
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
