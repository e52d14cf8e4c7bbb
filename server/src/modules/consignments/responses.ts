import type { Queryable } from '../../database/client.ts';
import { serializeMoney, toPrice } from '../../values/money.ts';
import { toFeeEstimate, type Quote } from '../fees/quotes.ts';
import { getRefundsByPurchaseId } from '../payments/refunds.ts';
import type { Consignment, ConsignmentQuote, OperatorConsignment } from './schemas.ts';
import type { ConsignmentRow } from './tables.ts';

type Fees = Pick<ConsignmentRow, 'feeKurus' | 'pickupFeeKurus'>;

function toFeeBreakdown({ feeKurus, pickupFeeKurus }: Fees) {
  return {
    postageFee: serializeMoney(feeKurus - (pickupFeeKurus ?? 0)),
    pickupFee: pickupFeeKurus === null ? null : serializeMoney(pickupFeeKurus),
  };
}

export function toConsignmentQuote({ pickupFeeKurus, ...quote }: Quote & Fees): ConsignmentQuote {
  return { ...toFeeEstimate(quote), ...toFeeBreakdown({ ...quote, pickupFeeKurus }) };
}

export function toOperatorConsignment(row: ConsignmentRow): OperatorConsignment {
  const { type, weightKg, ...dims } = row.parcel;
  return {
    id: row.id,
    reference: row.reference,
    barcode: row.barcode,
    kind: row.kind,
    scope: row.scope,
    status: row.status,
    sender: row.sender,
    recipient: row.recipient,
    type,
    weightKg,
    dims,
    contentDesc: row.contentDesc,
    declaredValue: row.declaredValueKurus === null ? null : serializeMoney(row.declaredValueKurus),
    ...toPrice(row.feeKurus),
    paymentRef: row.paymentRef,
    pickupDate: row.pickupDate,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    expiresAt: row.expiresAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export function toConsignment(
  row: ConsignmentRow,
  now: Date,
  refund?: Consignment['refund'],
): Consignment {
  return {
    ...toOperatorConsignment(row),
    ...toFeeBreakdown(row),
    canCancel: row.closedAt === null,
    canPay: row.status === 'draft' && now < row.expiresAt,
    refund: refund ?? null,
  };
}

export async function loadConsignment(
  queryable: Queryable,
  row: ConsignmentRow,
  now: Date,
): Promise<Consignment> {
  const refunds = await getRefundsByPurchaseId(queryable, [row.id]);
  return toConsignment(row, now, refunds.get(row.id));
}
