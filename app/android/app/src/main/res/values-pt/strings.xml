<resources>
    <string name="app_name">Revisitas</string>
</resources>
