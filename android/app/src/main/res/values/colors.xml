<resources>
    <!-- The values of src/styles/theme.ts. -->
    <color name="accent">#1F45D6</color>
    <color name="background">#FFFFFF</color>
</resources>
