export const paywall = {
  title: 'Every site, one diary',
  subtitle: 'SiteLog Pro keeps all your jobs in your pocket.',
  limitSubtitle:
    'The free plan holds {{limit, number}} projects, archived ones included. Go Pro to add more.',
  unlimited: 'Unlimited projects',
  unlimitedDetail: 'One for every site and job, past and present',
  priority: 'Priority support',
  priorityDetail: 'Your messages are answered first',
  annual: 'Annual',
  monthly: 'Monthly',
  annualPrice: '{{price}} a year',
  monthlyPrice: '{{price}} a month',
  saving: 'Save {{percent, number}}%',
  annualTerms:
    'Renews at {{price}} each year until you cancel it in your store account, at least 24 hours before it renews. If Pro ends, your projects stay.',
  monthlyTerms:
    'Renews at {{price}} each month until you cancel it in your store account, at least 24 hours before it renews. If Pro ends, your projects stay.',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  activeTitle: 'You have SiteLog Pro',
  activeMessage: 'Create as many projects as you need. Thank you for supporting SiteLog.',
  notices: {
    unavailableTitle: 'Prices couldn’t be loaded',
    unavailableMessage: 'Check your connection, and that you’re signed in to the store.',
    cancelledTitle: 'Purchase cancelled',
    cancelledMessage: 'You haven’t been charged.',
    pendingTitle: 'Your payment is pending',
    pendingMessage: 'Pro starts by itself as soon as the store confirms it.',
    failedTitle: 'The store couldn’t complete this',
    failedMessage: 'Check your payment method in the store, then try again.',
    unconfirmedTitle: 'We couldn’t confirm your purchase yet',
    unconfirmedMessage:
      'If you were charged, tap Restore purchase when you have a good connection.',
    inUseTitle: 'This subscription belongs to another account',
    inUseMessage: 'Sign in with the e-mail address that you used when you subscribed.',
    nothingToRestoreTitle: 'No subscription found',
    nothingToRestoreMessage:
      'Check that this phone uses the store account that you subscribed with.',
  },
} as const;
