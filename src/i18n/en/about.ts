export const about = {
  title: 'About',
  version: 'Loafclock {{version}}',
  privacy: {
    title: 'Privacy',
    parts: [
      {
        heading: 'Your baking stays on your phone',
        text: 'Loafclock has no account, server, adverts or analytics. Your recipes, bakes, notes and photos are never sent to us.',
      },
      {
        heading: 'Photos',
        text: 'The app sees only the photos that you take or choose in it. It keeps its own copies, without their location.',
      },
      {
        heading: 'The subscription',
        text: 'The app asks {{store}} for prices, and whether you subscribe. Payment happens there, and the app never sees your payment details.',
      },
      {
        heading: 'Backups',
        text: 'A backup that you export goes only where you send it, and isn’t encrypted. Your phone’s own backup may include the app’s data too. Deleting the app deletes all that it holds on this phone.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    parts: [
      {
        heading: 'Loafclock Plus',
        text: 'Plus is sold through {{store}}, whose terms and refund rules apply. It is charged when you confirm, or when a free trial ends, and again each month or year.',
      },
      {
        heading: 'Cancelling',
        text: 'Cancel in {{store}} at least a day before the next charge; Settings has a link. Plus lasts to the end of the period that you paid for. Deleting the app doesn’t cancel it.',
      },
      {
        heading: 'After it ends',
        text: 'All that you made stays yours to read, edit and export, and running bakes run on. Only additions beyond the free limits need Plus.',
      },
      {
        heading: 'Your own judgement',
        text: 'Times and temperatures are guides, and a phone can delay or silence a reminder. Don’t rely on the app alone while the oven is on.',
      },
    ],
  },
} as const;
