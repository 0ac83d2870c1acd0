<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 11 and earlier. See withBackupRules.js. -->
<full-backup-content>
  <exclude domain="file" path="photos" />
  <exclude domain="database" path="." />
</full-backup-content>
