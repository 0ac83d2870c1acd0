export const common = {
  back: 'Back',
  close: 'Close',
  closeDialog: 'Close dialog',
  dismissMessage: 'Dismiss message',
  cancel: 'Cancel',
  save: 'Save',
  set: 'Set',
  edit: 'Edit',
  delete: 'Delete',
  keepIt: 'Keep it',
  cannotUndo: 'This can’t be undone.',
  tryAgain: 'Try again',
  clear: 'Clear',
  clearSearch: 'Clear search',
  noMatch: 'Nothing matches “{{search}}”',
  fewer: '{{label}}: fewer',
  more: '{{label}}: more',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  notRated: 'Not rated',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  recipes_one: '{{count}} recipe',
  recipes_other: '{{count}} recipes',
  bakes_one: '{{count}} bake',
  bakes_other: '{{count}} bakes',
  loaves_one: '{{count}} loaf',
  loaves_other: '{{count}} loaves',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  discard: {
    title: 'Discard your changes?',
    body: 'What you have changed here isn’t saved yet.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
} as const;

export const tabs = {
  recipes: 'Recipes',
  bakes: 'Active bakes',
  calculator: 'Calculator',
  settings: 'Settings',
} as const;

export const failure = {
  save: 'That couldn’t be saved, so nothing has changed. Check that the phone has free space, then try again. ({{cause}})',
  read: {
    title: 'This couldn’t be read',
    body: 'Nothing has been changed or removed.',
  },
  unreadable: {
    title: 'Your recipes couldn’t be opened',
    body: 'Nothing has been changed or removed. Free some space or restart the phone, then try again. Don’t delete the app: that would delete your recipes too.',
  },
  fromNewerVersion: {
    title: 'Update Loafclock',
    body: 'Your recipes were saved by a newer version. They are untouched, and will open once you update.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your saved recipes and running bakes are safe.',
  },
  gone: {
    title: 'Nothing here',
    body: 'It may have been deleted or cancelled.',
    home: 'Go to recipes',
  },
} as const;
