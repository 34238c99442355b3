<resources>
    <string name="app_name">Return Visits</string>
</resources>
