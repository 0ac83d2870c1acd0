export const finish = {
  title: 'Finish bake',
  rating: 'How did it turn out?',
  notesExample: 'Crust, crumb, taste, and what to change next time',
  save: 'Save',
} as const;

export const history = {
  title: 'Bake history',
  empty: {
    title: 'No bakes yet',
    body: 'Every bake that you finish is kept here.',
  },
} as const;
