<!-- The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="110"
    android:viewportHeight="110">
    <group android:translateX="5" android:translateY="5">
        <path
            android:pathData="M50,5 A45,45 0 1 1 5,50 M39,71 V29 H53 A13,13 0 0 1 53,55 H39"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="10"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
