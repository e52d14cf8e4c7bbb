import { subMinutes } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import type { EventCode } from '../../src/modules/tracking/eventCodes.ts';
import { recordShipments, type ShipmentReport } from '../../src/modules/tracking/ingestion.ts';
import { shipments, trackingEvents } from '../../src/modules/tracking/tables.ts';
import { addCalendarDays, toIstanbulDate } from '../../src/values/dates.ts';
import type { DevFeature } from './devFeature.ts';
import {
  lockerShipment,
  sampleShipments,
  toProvince,
  type SampleShipment,
} from './sampleShipments.ts';

const SIMULATED_EVENTS: { code: EventCode; place: string }[] = [
  { code: 'EDE', place: 'İzmir' },
  { code: 'EDD', place: 'Ankara' },
  { code: 'EMG', place: 'Çankaya, Ankara' },
  { code: 'EDG', place: 'Çankaya, Ankara' },
  { code: 'EMI', place: 'Çankaya, Ankara' },
];

const simulatedShipments = [
  { trackingNo: 'KP09000000011', stepsPerEvent: 3 },
  { trackingNo: 'KP09000000022', stepsPerEvent: 15 },
];

const acceptedSimulatedShipments = simulatedShipments.map(({ trackingNo }): SampleShipment => ({
  trackingNo,
  origin: toProvince('İzmir'),
  destination: toProvince('Ankara'),
  deliveryInDays: 0,
  events: [[18.5, 'EMA', 'Karşıyaka, İzmir']],
}));

function toReport({ deliveryInDays, events, ...details }: SampleShipment, now: Date) {
  const report: ShipmentReport = {
    ...details,
    events: events.map(([hoursAgo, code, place]) => ({
      time: subMinutes(now, Math.round(hoursAgo * 60)),
      code,
      place,
    })),
  };
  if (deliveryInDays === undefined) return report;
  return { ...report, estimatedDeliveryDate: addCalendarDays(toIstanbulDate(now), deliveryInDays) };
}

export const trackingFeature: DevFeature = {
  /** Rewrites the events on every start, so that they stay recent and the simulation restarts. */
  async seed({ database, clock }) {
    const samples = [...sampleShipments, ...acceptedSimulatedShipments];
    // The locker shipment's later events belong to its locker parcel, so it is written only once.
    if (!(await database.$count(shipments, eq(shipments.trackingNo, lockerShipment.trackingNo)))) {
      samples.push(lockerShipment);
    }
    const trackingNumbers = samples.map((sample) => sample.trackingNo);
    const reports = samples.map((sample) => toReport(sample, clock.now()));
    await database.transaction(async (transaction) => {
      await transaction
        .delete(trackingEvents)
        .where(inArray(trackingEvents.trackingNo, trackingNumbers));
      await recordShipments(transaction, reports, clock.now());
    });
  },

  async simulate(callOperatorApi, stepIndex) {
    const reports = simulatedShipments.flatMap(({ trackingNo, stepsPerEvent }) => {
      const isDue = (stepIndex + 1) % stepsPerEvent === 0;
      const event = SIMULATED_EVENTS[Math.floor(stepIndex / stepsPerEvent)];
      return isDue && event ? [{ trackingNo, events: [{ ...event, time: new Date() }] }] : [];
    });
    if (reports.length === 0) return;
    await callOperatorApi('POST', '/operator/shipments', { shipments: reports });
  },
};
