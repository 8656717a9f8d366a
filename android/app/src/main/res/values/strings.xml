<resources>
    <string name="app_name">Firmday</string>
</resources>
