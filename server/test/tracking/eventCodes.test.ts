import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deriveStatus, eventTypes } from '../../src/modules/tracking/eventCodes.ts';
import { shipmentStatusEnum } from '../../src/modules/tracking/tables.ts';

const codes = Object.keys(eventTypes);
const time = '2027-01-10T09:00:00.000Z';

describe('deriveStatus', () => {
  it('does not depend on the order or repetition of events', () => {
    const event = fc.record({
      time: fc.constantFrom(time, '2027-01-10T10:00:00.000Z', '2027-01-11T08:00:00.000Z'),
      code: fc.constantFrom(...codes, 'UNLISTED'),
    });

    fc.assert(
      fc.property(fc.array(event), (events) => {
        expect(deriveStatus([...events.toReversed(), ...events])).toBe(deriveStatus(events));
      }),
    );
  });

  it('takes the later stage when two events have the same time', () => {
    const events = ['EMI', 'EDG'].map((code) => ({ time, code }));

    expect(deriveStatus(events)).toBe('delivered');
  });

  it('can reach every status', () => {
    const statuses = codes.map((code) => deriveStatus([{ time, code }]));

    expect(new Set(statuses)).toEqual(new Set(shipmentStatusEnum.enumValues));
  });
});
