<resources>
    <string name="app_name">Rental Fleet</string>
</resources>
