export const account = {
  title: 'Account',
  guestTitle: 'You’re using Turna as a guest',
  guestMessage: 'Members can save shipments, send parcels, open lockers and shop for stamps.',
  verificationReason: 'Needed to see your locker parcels',

  editProfile: 'Edit profile',
  addPhone: 'Add your phone number',
  profileSaved: 'Profile saved',
  verified: 'Verified',
  unverified: 'Not verified',
  emailIsFixed: 'Your locker parcels are tied to this address, so it can’t be changed.',

  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatNewPassword: 'Repeat new password',
  savePassword: 'Save password',
  passwordChanged: 'Password changed',
  passwordEffect: 'You’ll stay signed in here and be signed out on your other phones.',
  legacyPasswordEffect:
    'You’ll be signed out on your other phones, and your old telegram and philately passwords will stop working.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out of Turna?',
  signOutMessage:
    'Drafts, pickup codes and reminders are removed from this phone. Everything else stays in your account.',

  deletion: {
    title: 'Delete account',
    readyParcels_one:
      'A parcel is waiting for you in a locker. Collect it first: its code will disappear from the app.',
    readyParcels_other:
      '{{count}} parcels are waiting for you in lockers. Collect them first: their codes will disappear from the app.',
    pendingRefunds_one:
      'A refund is still pending. It will reach your card, but you won’t be able to follow it here.',
    pendingRefunds_other:
      '{{count}} refunds are still pending. They will reach your card, but you won’t be able to follow them here.',
    erasedTitle: 'Erased for good',
    erasedMessage:
      'Your profile, archive, basket, saved texts and recipients, unpaid shipments and linked old accounts.',
    keptTitle: 'Kept for bookkeeping',
    keptMessage:
      'Records of what you paid for, no longer linked to you. Their addresses and texts are erased once they are completed.',
    passwordHint: 'Confirm that it’s you. This can’t be undone.',
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
  },
};
