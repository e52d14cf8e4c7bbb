export const payments = {
  sheetTitle: 'Payment',
  totalWithVat: 'Total, VAT included',
  pay: 'Pay',
  payAmount: 'Pay {{fee}}',
  securityNote: 'You enter your card on the bank’s 3-D Secure page. Turna never sees its details.',
  payByCard: 'Pay {{amount}} by card',

  paidMessage: 'We’ve received your payment of {{amount}}.',
  nextSteps: 'What happens next',
  payAgain: 'Try paying again',
  checkAgain: 'Check again',
  notNow: 'Not now',
  reviewAndRetry: 'Review and try again',
  noPaymentTitle: 'No payment in progress',
  noPaymentMessage: 'You can find what you’ve paid for under Account.',

  outcomes: {
    checking: { title: 'Checking your payment', message: 'We’re asking the bank for the result.' },
    unknown: {
      title: 'We can’t check your payment',
      message: 'Please don’t pay again yet. If the bank approved it, your purchase goes ahead.',
    },
    pending: {
      title: 'Waiting for the bank',
      message: 'There’s no need to pay again. We’ll keep checking, even if you close the app.',
    },
    declined: {
      title: 'Payment declined',
      message: 'You haven’t been charged. Try another card, or check with your bank.',
    },
    abandoned: {
      title: 'Payment not finished',
      message: 'The bank’s page was closed before you paid. You haven’t been charged.',
    },
    timed_out: {
      title: 'Payment timed out',
      message: 'It wasn’t completed within 30 minutes. You haven’t been charged.',
    },
    reversed: {
      title: 'We’re returning your payment',
      message:
        'It arrived too late or didn’t match the total, so all of it goes back to your card.',
    },
  },

  kinds: {
    shop_order: {
      name: 'Shop order',
      paidTitle: 'Your order is confirmed',
      referenceLabel: 'Order number',
      copyLabel: 'Copy order number',
      firstStep: 'Your receipt is on its way by e-mail.',
      secondStep: 'Once we ship the order, its tracking number appears in My orders.',
      openDetail: 'View order',
      keptMessage: 'Your basket is just as you left it.',
    },
    telegram: {
      name: 'Telegram',
      paidTitle: 'Your telegram is booked',
      referenceLabel: 'Reference number',
      firstStep: 'Follow its delivery with this reference and your phone number.',
      secondStep: 'You can cancel for free while delivery is more than 2 hours away.',
      openDetail: 'Follow telegram',
      keptMessage: 'Everything you wrote is still here.',
    },
    consignment: {
      name: 'Parcel pickup',
      paidTitle: 'Your pickup is booked',
      referenceLabel: 'Reference number',
      firstStep: 'Have your parcel packed and ready on the pickup day.',
      secondStep: 'Show the barcode to the courier, or print the label.',
      openDetail: 'Show barcode',
      keptMessage: 'Your order is saved as a draft in My shipments.',
    },
  },

  refund: {
    reference: 'Refund reference',
    copyReference: 'Copy refund reference',
    pending: {
      title: 'Refund in progress',
      message: 'The full amount goes back to the card you paid with.',
    },
    completed: {
      title: 'Refund complete',
      message: 'Your bank may take a few days to show it.',
    },
  },
};
