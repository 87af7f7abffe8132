<resources>
    <string name="app_name">CurbClock</string>
</resources>
