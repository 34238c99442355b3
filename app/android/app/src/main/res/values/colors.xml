<resources>
    <color name="primary">#1976d2</color>
</resources>
