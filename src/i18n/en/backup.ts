export const backup = {
  title: 'Backup',
  export: { label: 'Export a backup', hint: 'This phone holds the only copy of your bakes' },
  restore: { label: 'Restore a backup', hint: 'Adds what is missing, and changes nothing else' },
  restored: 'The backup has been restored.',
  offer: {
    title: 'Backup of {{date}}',
    things: '{{recipes}}, {{bakes}} and {{photos}}',
    holds: 'It holds {{things}}.',
    adds: 'Restoring adds {{things}}. Nothing here is overwritten or deleted.',
    nothingNew: 'All of it is on this phone already.',
    accept: 'Restore',
  },
  failed: { export: 'No backup was made.', restore: 'Nothing was restored.' },
  refused: {
    foreign: 'That file isn’t a Loafclock backup.',
    damaged: 'That backup is damaged or incomplete. ({{cause}})',
    newer: 'That backup is from a newer Loafclock. Update the app first.',
    oversized: 'It is too large: a backup can be 4 GB, with no file in it over 100 MB.',
  },
} as const;
