<resources>
    <color name="paper">#171513</color>
    <color name="seal">#E58A7F</color>
</resources>
