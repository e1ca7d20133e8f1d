<!-- assets/logo.svg, for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="2" android:translateY="2">
        <path
            android:fillColor="@color/logo_fill"
            android:pathData="M9,0h14a9,9 0,0 1,9 9v14a9,9 0,0 1,-9 9h-14a9,9 0,0 1,-9 -9v-14a9,9 0,0 1,9 -9z" />
        <path
            android:pathData="M11.2,12.5v7M16,8.5v15M20.8,14v4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillAlpha="0.55"
            android:fillColor="#FFFFFF"
            android:pathData="M5.1,16a1.4,1.4 0,1 0,2.8 0a1.4,1.4 0,1 0,-2.8 0M24.1,16a1.4,1.4 0,1 0,2.8 0a1.4,1.4 0,1 0,-2.8 0" />
    </group>
</vector>
