<resources>
    <color name="primary">#2563EB</color>
    <color name="page">#F3F4F6</color>
</resources>
