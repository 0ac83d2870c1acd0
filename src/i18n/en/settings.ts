export const settings = {
  status: { on: 'Reminders on', off: 'Reminders off', trouble: 'Reminders need a look' },
  reminders: 'Reminders',
  stepStart: { label: 'Step start', hint: 'As each step begins, and when the bread is ready' },
  warning: { label: '5-minute warning', hint: 'Before steps of 5 minutes or more' },
  check: 'Reminder check',
  units: 'Units',
  weights: 'Weights',
  temperatures: 'Temperatures',
  clock24: '24-hour clock',
  subscription: 'Subscription',
} as const;
