<!-- The padlock of assets/icon.svg in its 96x96 viewport, with the check mark as a hole. -->
<resources>
    <string name="logo_shackle_path" translatable="false">M34,44 V35 a14,14 0 0 1 28,0 v9</string>
    <string name="logo_body_path" translatable="false">M35,42 h26 a10,10 0 0 1 10,10 v15 a10,10 0 0 1 -10,10 h-26 a10,10 0 0 1 -10,-10 v-15 a10,10 0 0 1 10,-10 z M37.06,61.44 L43.56,67.94 A2.75,2.75 0 0 0 47.48,67.91 L59.98,54.91 A2.75,2.75 0 0 0 56.02,51.09 L45.46,62.07 L40.94,57.56 A2.75,2.75 0 0 0 37.06,61.44 z</string>
</resources>
