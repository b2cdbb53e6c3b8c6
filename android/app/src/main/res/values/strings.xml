<resources>
    <string name="app_name">Clinch</string>
</resources>
