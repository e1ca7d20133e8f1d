<resources>
    <string name="app_name" translatable="false">Stillvoice</string>
</resources>
