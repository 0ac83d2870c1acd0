export const finish = {
  title: 'Finish bake',
  editTitle: 'Edit log',
  later: 'Not cut yet? You can add to this later.',
  rating: 'How did it turn out?',
  crumb: 'The crumb',
  notesExample: 'Crust, taste, and what to change next time',
  tag: {
    open: 'Open',
    even: 'Even',
    dense: 'Dense',
    gummy: 'Gummy',
    underproofed: 'Underproofed',
    overproofed: 'Overproofed',
  },
  photos: {
    title: 'Photos · {{number}} of {{most}}',
    camera: 'Take photo',
    library: 'Choose photos',
    adding: 'Adding photos',
    tooMany: 'A bake keeps up to {{most}} photos, so the rest weren’t added.',
    failed: 'A photo couldn’t be added. ({{cause}})',
    denied: {
      title: 'The camera is off for Loafclock',
      body: 'You can allow it in the phone’s settings, or use a photo that you already have.',
      library: 'Choose from the library',
    },
  },
} as const;

export const history = {
  title: 'Bake history',
  search: 'Search names and notes',
  empty: {
    title: 'No bakes yet',
    noOther: 'No other bakes yet',
    body: 'Every bake that you finish is kept here.',
  },
} as const;

export const record = {
  again: 'Bake it like this again',
  origin: 'As baked on {{date}}, with rests as long as they really ran',
  took: 'Start to finish',
  planned: 'Planned',
  actual: 'Actual',
  photo: 'Crumb photo',
  noPhoto: 'No photo',
  photoMissing: 'Photo missing',
  photoOf: 'Photo {{number}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  deletePhoto: { open: 'Delete photo', title: 'Delete this photo?' },
  delete: {
    open: 'Delete bake',
    title: 'Delete this bake?',
    withPhotos_one: 'Its photo goes with it. This can’t be undone.',
    withPhotos_other: 'Its {{count}} photos go with it. This can’t be undone.',
  },
} as const;

export const compare = {
  title: 'Compare',
  with: 'Compare with',
  previous: 'Previous',
  best: 'Best other',
  another: 'Choose…',
  differed: 'What differed',
  same: 'The same in both',
  noDifference: 'These two had the same formula and timings',
  measure: { hydration: 'Hydration', temperature: 'Dough temperature' },
} as const;
