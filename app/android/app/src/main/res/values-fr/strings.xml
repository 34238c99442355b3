<resources>
    <string name="app_name">Mes visites</string>
</resources>
