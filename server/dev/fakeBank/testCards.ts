export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  authenticationFailed: '4000 0000 0000 3220',
} as const;

export type CardOutcome = keyof typeof TEST_CARDS;

/** Any number other than a test card's is declined. */
export function getCardOutcome(cardNumber: string): CardOutcome {
  const matchesCard = (card: string) => card.replaceAll(' ', '') === cardNumber.replaceAll(' ', '');
  if (matchesCard(TEST_CARDS.approved)) return 'approved';
  return matchesCard(TEST_CARDS.authenticationFailed) ? 'authenticationFailed' : 'declined';
}
