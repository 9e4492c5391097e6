<!-- From Android 12, allowBackup="false" no longer stops a copy to a new phone. The session's key cannot be
     copied, and both phones would hold the same unsent edits. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
