<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <path android:pathData="M0 0H1536V1536H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#2277F0"
                android:startX="256"
                android:startY="256"
                android:endColor="#0A3488"
                android:endX="1280"
                android:endY="1280" />
        </aapt:attr>
    </path>
    <!-- The launcher's mask shows the central 1024 units. -->
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:fillAlpha="0.06"
            android:fillColor="#FFFFFF"
            android:strokeAlpha="0.16"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="4"
            android:pathData="M512 42L649.67 179.65L844.34 179.66L844.35 374.33L982 512L844.35 649.67L844.34 844.34L649.67 844.35L512 982L374.33 844.35L179.66 844.34L179.65 649.67L42 512L179.65 374.33L179.66 179.66L374.33 179.65Z" />
        <path
            android:strokeAlpha="0.08"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="4"
            android:pathData="M512 -128L699.46 59.43L964.55 59.45L964.57 324.54L1152 512L964.57 699.46L964.55 964.55L699.46 964.57L512 1152L324.54 964.57L59.45 964.55L59.43 699.46L-128 512L59.43 324.54L59.45 59.45L324.54 59.43Z" />
    </group>
</vector>
