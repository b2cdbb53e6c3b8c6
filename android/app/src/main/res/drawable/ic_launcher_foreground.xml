<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M22,13c-5,6 -8,13 -8,20c0,11 8,18 18,18s18,-7 18,-18c0,-7 -3,-14 -8,-20"
            android:strokeColor="#ff6a3d"
            android:strokeWidth="9" />
        <path
            android:fillColor="#14100d"
            android:pathData="M14.5,23H17v4h-2.5zM13,32h2.5v4H13zM16,41h2.5v4H16zM47,23h2.5v4H47zM48.5,32H51v4h-2.5zM45.5,41H48v4h-2.5z" />
    </group>
</vector>
