<resources>
    <string name="app_name">Toothline</string>
</resources>
