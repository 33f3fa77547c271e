<resources>
    <string name="app_name">Ringside</string>
</resources>
