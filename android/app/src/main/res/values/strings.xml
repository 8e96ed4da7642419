<resources>
    <string name="app_name">Stockohm</string>
</resources>
