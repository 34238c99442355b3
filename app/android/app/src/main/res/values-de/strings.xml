<resources>
    <string name="app_name">Rückbesuche</string>
</resources>
