<resources>
    <color name="background">#0F172A</color>
    <color name="accent">#A5B4FC</color>
    <color name="on_accent">#020617</color>
</resources>
