<resources>
    <string name="app_name">무사히</string>
</resources>
