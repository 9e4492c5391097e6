<resources>
    <string name="app_name">RentalFleet</string>
</resources>
