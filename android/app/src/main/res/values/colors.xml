<resources>
    <color name="screen_background">#F7F7F8</color>
    <color name="accent">#14161B</color>
    <color name="launcher_background">#14161B</color>
</resources>
