<resources>
    <string name="app_name">Kaishi</string>
</resources>
