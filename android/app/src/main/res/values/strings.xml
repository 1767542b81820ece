<resources>
    <string name="app_name">Musahi</string>
</resources>
