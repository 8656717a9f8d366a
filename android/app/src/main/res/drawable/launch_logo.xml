<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.42" android:scaleY="0.42">
        <path
            android:pathData="@string/logo_shackle_path"
            android:strokeColor="@color/accent"
            android:strokeWidth="6.5" />
        <path
            android:pathData="@string/logo_body_path"
            android:fillColor="@color/accent"
            android:fillType="evenOdd" />
    </group>
</vector>
