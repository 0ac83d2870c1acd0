export const recipes = {
  new: 'New recipe',
  search: 'Search recipes',
  inAll: 'in all',
  hydration: 'hydration',
  lastBaked: 'Last baked {{date}}',
  neverBaked: 'Not baked yet',
  empty: {
    title: 'No recipes yet',
    body: 'Write down a loaf, and Loafclock will time every step.',
  },
} as const;

export const recipe = {
  hydration: 'Hydration',
  starterHydration: 'Starter hydration',
  atHydration: 'at {{percent}} hydration',
  totalTime: 'Total time',
  ingredients: 'Ingredients',
  steps: 'Steps',
  notes: 'Notes',
  leeway: 'Can run {{range}}',
  schedule: 'Schedule bake',
  duplicate: 'Duplicate',
  copyName: '{{name}} copy',
  needsStep: 'A recipe needs at least one step to be scheduled',
  addSteps: 'Add steps',
  kind: { flour: 'Flour', water: 'Water', starter: 'Starter', salt: 'Salt', other: 'Other' },
  type: { active: 'Hands-on', rest: 'Rest' },
  timing: { takes: 'Takes', fromStart: 'From start', toEnd: 'To the end' },
  enriched: {
    title: 'Hydration counts only water and starter',
    body: 'Milk, eggs and butter are left out, so this dough may be softer than the figure suggests.',
  },
} as const;
