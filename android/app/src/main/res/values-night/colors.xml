<resources>
    <color name="paper">#171513</color>
    <color name="ink">#E9E2D5</color>
    <color name="seal">#F09485</color>
</resources>
