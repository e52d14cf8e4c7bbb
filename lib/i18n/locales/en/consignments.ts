export const consignments = {
  sendTitle: 'Send parcel',
  sender: 'Sender',
  recipient: 'Recipient',
  content: 'Contents',
  declaredValue: 'Declared value',
  handover: 'How we get your parcel',
  handovers: { pre_acceptance: 'Drop off at a branch', order: 'Courier pickup' },
  kinds: { pre_acceptance: 'Pre-acceptance', order: 'Pickup order', unknown: 'Shipment' },
  pickupDay: 'Pickup day',
  postage: 'Postage',
  pickupFee: 'Pickup fee',
  dueAtBranch: 'To pay at the branch',

  steps: {
    sender: 'Who is sending?',
    recipient: 'Who is it for?',
    parcel: 'What are you sending?',
    review: 'Review and send',
  },

  form: {
    optionalContent: 'Contents (optional)',
    contentPlaceholder: 'Books, clothes…',
    customs: 'Customs declaration',
    customsContentHint: 'In English, and specific: “2 cotton shirts”, not “gift”.',
    contentRequired: 'Describe the contents for customs.',
    prohibitedItems:
      'We can’t carry explosives, flammable liquids, aerosols, loose lithium batteries, weapons, narcotics, cash or live animals.',
    noProhibitedItems: 'My parcel holds no prohibited items',
    confirmationRequired: 'Confirm this to send abroad.',
    payAtBranch: 'Pay there, within 30 days',
    payNow: 'At your door. Pay now',
    payNowWithFee: 'At your door, {{fee}} extra',
    totalWithPickup: 'Total, pickup included',
    getBarcode: 'Get barcode',
  },

  prefill: {
    title: 'Update your draft?',
    message:
      'You have an unfinished parcel. The calculator’s route, weight and size will replace the ones in it, and an address in another district will be cleared.',
    confirm: 'Update draft',
    keep: 'Keep it as it is',
  },

  status: {
    draft: 'Unpaid',
    submitted: 'Ready to send',
    booked: 'Pickup booked',
    accepted: 'Accepted',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  dateLines: {
    draft: 'Pay before {{day}}',
    submitted: 'Hand in by {{time}}',
    booked: 'Pickup on {{day}}',
    accepted: 'Accepted on {{time}}',
    cancelled: 'Cancelled on {{time}}',
    expired: 'Expired on {{time}}',
  },
  statusHints: {
    draft: 'Pay before {{day}}, and we’ll book the courier and issue your barcode.',
    submitted:
      'Show the barcode at any branch and pay there. It opens offline, so there’s no need to print it.',
    booked:
      'The courier comes on {{day}}. Have your parcel packed and show the barcode. Any branch also takes it.',
    accepted: 'We received your parcel on {{time}}. You can follow it all the way.',
    cancelled: 'This parcel was cancelled on {{time}} and won’t be sent.',
    expired: 'It didn’t reach us by {{time}}, so it won’t be sent.',
  },

  list: {
    title: 'My shipments',
    send: 'Send a parcel',
    emptyTitle: 'Nothing sent yet',
    emptyMessage:
      'Prepare a parcel here, then drop it off at a branch or have a courier pick it up.',
  },

  detail: {
    createdTitle: 'Your barcode is ready',
    barcode: 'Barcode {{barcode}}',
    validUntil: 'Valid until {{time}}',
    label: 'Print label',
    shareLink: 'Share',
    findBranch: 'Find the nearest branch',
    track: 'Track',
    notFoundTitle: 'Shipment not found',
  },

  cancel: {
    action: 'Cancel shipment',
    title: 'Cancel this shipment?',
    unpaidMessage: 'You haven’t been charged. To send it later, you’ll need to create it again.',
    paidMessage: 'The courier won’t come, and we’ll refund {{fee}} to your card.',
    confirm: 'Yes, cancel it',
    keep: 'Keep it',
    done: 'Shipment cancelled',
  },
};
