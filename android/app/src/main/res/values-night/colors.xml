<resources>
    <color name="accent">#8CA2FF</color>
    <color name="background">#0F131C</color>
</resources>
