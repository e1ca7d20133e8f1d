<!-- The bars of assets/logo.svg, within the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="10" android:translateY="10">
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
