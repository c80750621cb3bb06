<resources>
    <string name="app_name">Sumikurabe</string>
</resources>
