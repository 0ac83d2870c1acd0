export const schedule = {
  batch: 'Schedule {{loaves}}',
  soonest: { startAt: 'Now', readyBy: 'Soonest' },
  modeLabel: 'Plan from',
  mode: { startAt: 'Start at', readyBy: 'Ready by' },
  changeTime: '{{mode}} {{time}}. Change',
  day: 'Day',
  otherEnd: {
    startAt: 'Ready {{time}} · {{length}} in all',
    readyBy: 'Starts {{time}} · {{length}} in all',
  },
  plan: 'Your plan',
  ready: 'Ready',
  stepEnds: '{{type}} until {{time}}',
  confirm: 'Confirm',
  passed: {
    title: 'Start time has passed',
    body: 'This plan would have had to start {{time}}.',
    startAt: 'Start now instead',
    readyBy: 'Ready by {{time}} instead',
  },
  clocks: {
    forward: 'Clocks go forward {{length}} during this bake',
    back: 'Clocks go back {{length}} during this bake',
    body: 'Every step keeps its length, and the times shown allow for the change.',
  },
} as const;
