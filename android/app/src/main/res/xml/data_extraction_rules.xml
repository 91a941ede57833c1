<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. Naming the dose folder leaves everything else out. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="dose" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="dose" />
    </device-transfer>
</data-extraction-rules>
