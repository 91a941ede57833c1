<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Naming the dose folder leaves everything else out. -->
<full-backup-content>
    <include domain="database" path="dose" />
</full-backup-content>
