import { addHours, differenceInHours, subHours } from 'date-fns';
import { createValidationError } from '../../http/problems.ts';
import { addCalendarDays, toIstanbulDate, toIstanbulInstant } from '../../values/dates.ts';
import { scheduleMessages } from './problems.ts';

export const FIRST_DELIVERY_HOUR = 9;
export const LAST_DELIVERY_HOUR = 21;
export const DEFAULT_DELIVERY_HOUR = 17;
export const CANCELLATION_NOTICE_HOURS = 2;
const MAX_DAYS_AHEAD = 60;
const ASAP_DELAY_HOURS = 1;

const DELIVERY_HOURS = Array.from(
  { length: LAST_DELIVERY_HOUR - FIRST_DELIVERY_HOUR + 1 },
  (_, index) => FIRST_DELIVERY_HOUR + index,
);

export interface DeliveryChoice {
  deliverOn: string;
  deliveryHour: number | 'asap';
}

export function getDeliveryOptions(now: Date) {
  const today = toIstanbulDate(now);
  const currentHour = differenceInHours(now, toIstanbulInstant(today));
  return {
    today,
    lastDate: addCalendarDays(today, MAX_DAYS_AHEAD),
    hours: DELIVERY_HOURS,
    hoursToday: DELIVERY_HOURS.filter((hour) => hour > currentHour),
    defaultHour: DEFAULT_DELIVERY_HOUR,
    asapDeliverAt: addHours(now, ASAP_DELAY_HOURS).toISOString(),
  };
}

/** Throws a validation error for a choice that `getDeliveryOptions(now)` does not offer. */
export function resolveDeliverAt({ deliverOn, deliveryHour }: DeliveryChoice, now: Date): Date {
  const today = toIstanbulDate(now);
  if (deliverOn < today) throw createValidationError({ deliverOn: scheduleMessages.pastDate });
  if (deliverOn > addCalendarDays(today, MAX_DAYS_AHEAD)) {
    throw createValidationError({ deliverOn: scheduleMessages.tooFarAhead(MAX_DAYS_AHEAD) });
  }

  if (deliveryHour === 'asap') {
    if (deliverOn === today) return addHours(now, ASAP_DELAY_HOURS);
    throw createValidationError({ deliveryHour: scheduleMessages.asapNotToday });
  }
  const deliverAt = toIstanbulInstant(deliverOn, deliveryHour);
  if (deliverAt <= now) throw createValidationError({ deliveryHour: scheduleMessages.pastHour });
  return deliverAt;
}

/** Exclusive: at this instant cancellation is no longer possible. */
export function getCancelDeadline(deliverAt: Date): Date {
  return subHours(deliverAt, CANCELLATION_NOTICE_HOURS);
}
