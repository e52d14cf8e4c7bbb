export const lockers = {
  title: 'Lockers',
  parcelTitle: 'Locker parcel',
  lockerName: '{{name}} locker',
  emptyTitle: 'No locker parcels',
  emptyMessage: 'Parcels sent to a locker for {{email}} appear here with their pickup code.',
  findLocker: 'Find a locker',
  verifyTitle: 'Verify your e-mail first',
  verifyMessage: 'Pickup codes are shown only to the owner of {{email}}. It takes a minute.',
  verify: 'Verify e-mail',
  notFoundMessage: '{{trackingNo}} isn’t among your locker parcels.',
  showAll: 'Show my parcels',

  status: {
    on_way: 'On its way to the locker',
    ready: 'Ready for pickup',
    collected: 'Collected',
    expired_returned: 'Returned to sender',
  },
  shortStatus: {
    on_way: 'On the way',
    ready: 'Ready',
    collected: 'Collected',
    expired_returned: 'Returned',
  },
  explanation: {
    on_way:
      'Your pickup code will appear here when it arrives. You’ll have 72 hours to collect it.',
    ready: 'Connect to the internet once to load your pickup code.',
    collected: 'The parcel has left the locker, and its code no longer works.',
    expired_returned:
      'It wasn’t collected within 72 hours. Contact the sender to have it sent again.',
  },

  readyCount_one: 'Ready for pickup',
  readyCount_other: '{{count}} parcels ready',
  showCode: 'Show code',
  pickupCode: 'Pickup code',
  barcodeLabel: 'QR code and barcode for the locker’s scanner',
  collectBy: 'Collect by {{time}}',
  daysLeft_one: '{{count}} day {{hours}} h left',
  daysLeft_other: '{{count}} days {{hours}} h left',
  hoursLeft: '{{hours}} h {{minutes}} min left',
  minutesLeft: '{{minutes}} min left',
  shareCode: 'Share code',
  shareMessage: 'Turna pickup code: {{code}}\n{{name}} locker, {{address}}\nCollect by {{time}}',
  showTracking: 'Tracking history',

  remindMe: 'Remind me',
  remindMeHint: 'A notification 24 hours before the deadline',
  reminderChannel: 'Locker reminders',
  reminderTitle: 'One day left to collect your parcel',
  reminderBody: 'It’s in {{name}} locker until {{time}} tomorrow.',
};
