<?xml version="1.0" encoding="utf-8"?>
<!-- The database and photos stay out of cloud backup. A direct transfer to a new phone may carry them. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
    </cloud-backup>
</data-extraction-rules>
