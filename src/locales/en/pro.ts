export const pro = {
  title: 'Become Pro',
  benefits: {
    history: 'History over 24 hours, 7 and 30 days',
    usage: 'Data usage day by day',
    memory: 'Swap and memory pressure in detail',
    statusBar: 'No limit on status bar components',
    widgets: 'Medium and large widgets',
  },
  plans: 'Plans',
  offers: {
    monthly: { name: 'Monthly', note: 'Renews every month', owned: 'You have the monthly plan.' },
    yearly: { name: 'Yearly', note: 'Renews every year', owned: 'You have the yearly plan.' },
    lifetime: { name: 'Lifetime', note: 'Pay once', owned: 'It is yours for good.' },
  },
  loading: 'Fetching prices',
  retry: 'Fetch prices again',
  purchase: 'Purchase',
  restore: 'Restore Purchases',
  active: 'Pro is on',
  manage: 'Manage subscription',
  privacy: 'Privacy',
  sandbox: 'Sandbox store: no charge.',
  troubles: {
    cancelled: 'That was cancelled, and nothing was charged.',
    pending: 'The purchase is waiting for approval or payment. Pro turns on by itself once it goes through.',
    refused: 'The store refused. Check your payment method and that purchases are allowed on this device.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
    slow: 'The store is slow to answer. If the purchase goes through, Pro turns on by itself.',
    nothingToRestore: 'There is no purchase to restore. Check that this is the account that bought Pro.',
  },
  terms: {
    appStore:
      'Payment is charged to your Apple Account. A subscription renews at the price shown unless you cancel it in your App Store settings at least 24 hours before its period ends. Lifetime is a single payment.',
    play: 'Payment is charged to your Google Play account. A subscription renews at the price shown unless you cancel it in Google Play before its period ends. Lifetime is a single payment.',
    sandbox:
      'The prices are examples, and this browser remembers the purchase. On a phone, a subscription renews at the price shown until you cancel it in the store. Lifetime is a single payment.',
  },
} as const;
