<resources>
    <color name="paper">#F7F3EA</color>
    <color name="ink">#1F1B16</color>
    <color name="seal">#A3271F</color>
    <color name="icon_background">#F7F3EA</color>
</resources>
