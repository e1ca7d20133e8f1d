<resources>
    <string name="app_name">Stillvoice</string>
</resources>
