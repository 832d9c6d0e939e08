<resources>
    <string name="app_name">ShiftWrench</string>
</resources>
