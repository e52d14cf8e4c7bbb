import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decideStatus } from '../../src/modules/payments/reconciliation.ts';
import { paymentStatusEnum, type PaymentStatus } from '../../src/modules/payments/tables.ts';
import { canTransition } from '../../src/modules/payments/transitions.ts';

const amountKurus = fc.constantFrom(100, 101);
const instant = fc.constantFrom(new Date(0), new Date(1));

const payments = fc.record({
  status: fc.constantFrom(...paymentStatusEnum.enumValues),
  amountKurus,
  expiresAt: instant,
});
const evidences = fc.record({
  bankOrder: fc.oneof(
    fc.record({ status: fc.constantFrom('captured', 'settled'), amountKurus }),
    fc.record({
      status: fc.constantFrom('not_found', 'processing', 'declined', 'voided', 'refunded'),
    }),
  ),
  hasReturnedFailure: fc.boolean(),
  isPurchasePayable: fc.boolean(),
  now: instant,
});

type Predicate = (status: PaymentStatus, ...inputs: Parameters<typeof decideStatus>) => void;

function checkDecisions(predicate: Predicate) {
  const property = fc.property(payments, evidences, (payment, evidence) =>
    predicate(decideStatus(payment, evidence), payment, evidence),
  );
  fc.assert(property, { numRuns: 2000 });
}

it('decides only on allowed transitions', () => {
  checkDecisions((status, payment) => {
    expect(status === payment.status || canTransition(payment.status, status)).toBe(true);
  });
});

it('becomes paid only by a charge of its amount for a payable purchase', () => {
  checkDecisions((status, payment, evidence) => {
    if (status !== 'paid' || payment.status === 'paid') return;
    expect(evidence).toMatchObject({
      isPurchasePayable: true,
      bankOrder: { amountKurus: payment.amountKurus },
    });
  });
});

it('accepts or reverses every charge', () => {
  checkDecisions((status, _payment, { bankOrder }) => {
    fc.pre('amountKurus' in bankOrder);
    expect(['paid', 'reversed']).toContain(status);
  });
});
