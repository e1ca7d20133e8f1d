<resources>
    <color name="accent">#3E5DE7</color>
    <color name="background">#FFFFFF</color>
    <color name="logo_fill">#3E5DE7</color>
</resources>
