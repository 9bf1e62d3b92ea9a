<resources>
    <color name="brand">#0A6A4B</color>
    <color name="primary">#0A6A4B</color>
    <color name="background">#F4F7F5</color>
</resources>
