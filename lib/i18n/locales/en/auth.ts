export const auth = {
  welcome: {
    title: 'Welcome to Turna',
    message: 'Parcels, lockers, stamps and telegrams in one place.',
  },
  required: {
    title: 'Sign in to continue',
    message: 'Members save shipments, send parcels, open lockers and buy stamps.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your session has ended. Your drafts are kept until you’re back.',
  },
  signIn: 'Sign in',
  register: 'Register',
  createAccount: 'Create account',
  continueAsGuest: 'Continue as guest',
  forgotPassword: 'Forgot password',
  legacyLink: 'Sign in with existing telegram/philately account',

  email: 'E-mail',
  password: 'Password',
  repeatPassword: 'Repeat password',
  passwordHint: 'At least {{minLength}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  acceptTerms: 'I accept the terms of use and have read the privacy notice.',
  invalidEmail: 'Enter an address like name@example.com.',
  passwordTooShort: 'Use at least {{minLength}} characters.',
  passwordMismatch: 'The passwords don’t match.',
  termsRequired: 'Accept the terms to create an account.',
  legalDocuments: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    'distance-sales': 'Distance sales terms',
  },

  reset: {
    intro:
      'Enter your account’s e-mail address and we’ll send you a link to choose a new password.',
    send: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage: 'If {{email}} has an account, a reset link is on its way. It works for one hour.',
    backToSignIn: 'Back to sign-in',
    notReceived: 'I didn’t get it',
  },
  legacy: {
    title: 'Existing account',
    intro:
      'Use your username and password from the old telegram or philately app. There’s no need to register again.',
    source: 'Old app',
    telegram: 'Telegram',
    philately: 'Philately',
    username: 'Username',
    memberPassword: 'Turna password',
    link: 'Link and sign in',
    consent: 'Your first sign-in creates a Turna account, and with it you accept the terms of use.',
  },
  verification: {
    title: 'Verify your e-mail',
    intro: 'Enter the {{length}}-digit code that we sent to {{email}}.',
    code: 'Verification code',
    verify: 'Verify',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    done: 'E-mail verified',
  },
};
