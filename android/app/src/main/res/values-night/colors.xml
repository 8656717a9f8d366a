<resources>
    <color name="screen_background">#101011</color>
    <color name="accent">#F3F4F6</color>
</resources>
