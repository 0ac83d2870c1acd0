export const notices = {
  start: { active: 'Now: {{step}}, {{length}}.', rest: 'Resting: {{step}}, {{length}}.' },
  next: 'Next: {{step}} at {{time}}.',
  last: 'Ready at {{time}}.',
  warning: 'In {{minutes}} min, at {{time}}: {{step}}, {{length}}.',
  ready: 'Your bread is ready. The last step, {{step}}, is over.',
  failed: 'Reminders couldn’t be set. ({{cause}})',
  channels: { steps: 'Steps' },
  obstacle: {
    permission: {
      title: 'Notifications are off',
      body: 'The timers still run, but nothing will tell you when a step is due.',
      fix: 'Open system settings',
    },
  },
} as const;
