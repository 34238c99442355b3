<resources>
    <string name="app_name">زيارات مكررة</string>
</resources>
