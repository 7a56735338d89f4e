<resources>
    <color name="background">#08090C</color>
    <color name="accent">#4DA3FF</color>
</resources>
