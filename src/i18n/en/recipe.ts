export const recipes = {
  new: 'New recipe',
  search: 'Search recipes',
  inAll: 'in all',
  hydration: 'hydration',
  lastBaked: 'Last baked {{date}}',
  neverBaked: 'Not baked yet',
  empty: {
    title: 'No recipes yet',
    body: 'Start with one of ours or add your own, and Loafclock will time every step.',
  },
  builtIn: {
    title: 'Built-in recipes',
    choose: 'Choose a built-in recipe',
    intro: 'The one you choose becomes yours to change. Each starts from a ripe, bubbly starter.',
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
  share: 'Share as text',
  loaves: 'Loaves',
  ingredientsFor: 'Ingredients for {{loaves}}',
  batch: { eachLoaf: 'Each loaf', totalFlour: 'Total flour', reset: 'Back to the written amounts' },
  figures: {
    dough: 'Dough',
    prefermented: 'Prefermented flour',
    withoutStarter: '{{percent}} hydration without the starter',
    basis:
      'The list’s percentages are of the flour you weigh out. Total flour and these figures count the starter’s flour too.',
  },
  duplicate: 'Duplicate',
  copyName: '{{name}} copy',
  needsStep: 'A recipe needs at least one step to be scheduled',
  addSteps: 'Add steps',
  kind: { flour: 'Flour', water: 'Water', starter: 'Starter', salt: 'Salt', other: 'Other' },
  type: { active: 'Hands-on', rest: 'Rest' },
  place: { counter: 'Counter rise', fridge: 'Fridge', neither: 'Neither' },
  stepsAt: 'Steps, timed for {{temperature}}',
  timing: { takes: 'Takes', fromStart: 'From start', toEnd: 'To the end' },
  enriched: {
    title: 'Hydration counts only water and starter',
    body: 'Milk, eggs and butter are left out, so this dough may be softer than the figure suggests.',
  },
} as const;
