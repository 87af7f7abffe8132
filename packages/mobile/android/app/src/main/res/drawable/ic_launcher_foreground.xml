<!-- The logo is 50 dp wide, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="58" android:translateY="58">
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
