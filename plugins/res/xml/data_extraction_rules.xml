<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 12 and later. See withBackupRules.js. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="photos" />
    <exclude domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
