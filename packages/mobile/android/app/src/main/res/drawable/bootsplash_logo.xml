<!-- The logo is 120 dp wide, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group android:translateX="70" android:translateY="70">
        <path
            android:pathData="M50,5 A45,45 0 1 1 50,95 A45,45 0 1 1 50,5"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="9"
            android:strokeAlpha="0.3" />
        <path
            android:pathData="M50,5 A45,45 0 1 1 5,50 M39,71 V29 H53 A13,13 0 0 1 53,55 H39"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="9"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
