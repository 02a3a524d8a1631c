<?xml version="1.0" encoding="utf-8"?>
<!-- Also the monochrome layer, of which the launcher reads only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:scaleX="4.95"
        android:scaleY="4.95"
        android:translateX="264.5"
        android:translateY="254">
        <path
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8"
            android:pathData="M45.09 96.63Q39 96.63 34.62 94.14Q30.24 91.65 27.89 87.21Q25.54 82.77 25.54 77.03Q25.54 71.06 27.23 66.13Q28.91 61.2 32.04 56.9Q35.11 52.55 39.55 48.7Q43.99 44.84 49.44 41.13Q48.92 40.95 47.76 40.81Q46.6 40.66 45.15 40.58Q43.7 40.49 42.45 40.43Q41.2 40.37 40.51 40.37Q37.49 40.37 36.01 40.95Q34.53 41.53 33.55 43.56L31.63 42.98Q32.62 39.97 33.87 37.71Q35.11 35.44 36.62 33.94Q38.13 32.43 40.59 31.67Q43.06 30.92 46.48 30.92Q48.22 30.92 50.22 31.12Q52.22 31.33 54.28 31.67Q56.34 32.02 58.2 32.46Q60.05 32.89 61.45 33.3L61.56 34.11Q60.29 36.6 58.31 38.66Q56.34 40.72 53.67 42.35Q51.01 43.97 48.48 45.77Q45.96 47.57 43.58 49.54Q40.45 52.09 37.98 55.22Q35.52 58.35 34.1 61.86Q32.68 65.37 32.68 69.2Q32.68 72.85 34.1 75.46Q35.52 78.07 37.93 79.76Q40.33 81.44 43.35 82.25Q46.37 83.06 49.61 83.06Q58.26 83.06 64.38 78.89Q70.49 74.71 74.15 67.17L76.06 67.81Q73.28 75 69.86 80.39Q66.43 85.79 62.52 89.41Q58.6 93.04 54.23 94.84Q49.85 96.63 45.09 96.63Z" />
        <path
            android:fillColor="#6FF5C6"
            android:pathData="M51 2.8L53.81 6.22L58.21 5.79L57.78 10.19L61.2 13L57.78 15.81L58.21 20.21L53.81 19.78L51 23.2L48.19 19.78L43.79 20.21L44.22 15.81L40.8 13L44.22 10.19L43.79 5.79L48.19 6.22Z" />
    </group>
</vector>
