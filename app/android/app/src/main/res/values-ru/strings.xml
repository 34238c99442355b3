<resources>
    <string name="app_name">Посещения</string>
</resources>
