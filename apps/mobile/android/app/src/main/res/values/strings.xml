<resources>
    <string name="app_name">Departure Tracker</string>
</resources>
