<resources>
    <color name="paper">#171513</color>
    <color name="seal">#F09485</color>
</resources>
