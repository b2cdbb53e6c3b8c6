<resources>
    <color name="background">#f8f6f1</color>
    <color name="accent">#bf330e</color>
    <color name="icon_background">#14100d</color>
</resources>
