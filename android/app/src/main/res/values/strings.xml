<resources>
    <string name="app_name">Vereda</string>
</resources>
