export const home = {
  tabs: { Home: 'Home', Archive: 'Archive', Shop: 'Shop', Nearby: 'Nearby', Account: 'Account' },
  guestGreeting: 'Hello',
  memberGreeting: 'Hello, {{firstName}}',
  trackingNumber: 'Tracking number',
  trackTyped: 'Track this number',
  tiles: {
    track: 'Track',
    fees: 'Fee calculator',
    sendParcel: 'Send parcel',
    lockers: 'Lockers',
    shop: 'Shop',
    telegram: 'Telegram',
    nearestPoint: 'Nearest point',
    postalCodes: 'Postal codes',
  },
  recentlyTracked: 'Recently tracked',
};
