<resources>
    <string name="app_name">AppealBinder</string>
</resources>
