<resources>
    <color name="accent">#0B6B4F</color>
</resources>
