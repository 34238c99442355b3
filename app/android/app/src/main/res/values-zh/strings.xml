<resources>
    <string name="app_name">续访</string>
</resources>
