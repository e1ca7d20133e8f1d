export const paywall = {
  title: 'Stillvoice Premium',
  reason: {
    limit:
      'You’ve used your {{limit}} free recordings. They stay yours, whatever you choose.',
    format: 'WAV and AIFF come with Premium. M4A export is always free.',
    settings:
      'Your first {{limit}} recordings are free. Premium lifts the limit for good.',
  },
  benefits: {
    unlimited: { title: 'Unlimited recordings', detail: 'Up to 3 hours each' },
    formats: {
      title: 'WAV and AIFF export',
      detail: '24-bit, at the original sample rate',
    },
    payOnce: { title: 'Pay once', detail: 'No subscription, no account' },
  },
  buy: 'Buy for {{price}}',
  loadingPrice: 'Getting the price',
  restore: 'Restore Purchase',
  outcome: {
    unavailable: 'Purchases are unavailable right now; try again later.',
    pending:
      'Your purchase is waiting for approval. Premium unlocks as soon as the store confirms it.',
    not_owned:
      'There is no purchase to restore. Check that you’re signed in to the store account you bought it with.',
    not_saved:
      'This couldn’t be saved. Free up some storage and try again; you won’t pay twice.',
  },
  purchased: {
    title: 'Premium is yours',
    message: 'Thank you. Everything is unlocked, and it works offline too.',
    continue: 'Continue',
  },
} as const
