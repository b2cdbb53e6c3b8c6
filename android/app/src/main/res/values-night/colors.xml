<resources>
    <color name="background">#14100d</color>
    <color name="accent">#ff6a3d</color>
</resources>
