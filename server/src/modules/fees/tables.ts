import { sql } from 'drizzle-orm';
import { check, date, integer, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { kurus } from '../../database/columns.ts';
import type { ParcelType, Rate } from './pricing.ts';

/** A distance band between provinces, or a group of countries. */
export const tariffZones = pgTable(
  'tariff_zones',
  {
    name: text().primaryKey(),
    maxDistanceKm: integer().unique(),
    /** ISO codes; `*` stands for every country that no other zone lists. */
    countries: text().array(),
    etaDaysMin: integer().notNull(),
    etaDaysMax: integer().notNull(),
    rates: jsonb().$type<Record<ParcelType, Rate>>().notNull(),
  },
  (table) => [
    check(
      'tariff_zones_coverage_check',
      sql`num_nonnulls(${table.maxDistanceKm}, ${table.countries}) = 1`,
    ),
    check('tariff_zones_eta_check', sql`${table.etaDaysMin} between 1 and ${table.etaDaysMax}`),
  ],
);

export type TariffZone = typeof tariffZones.$inferInsert;

export const pricedServiceEnum = pgEnum('priced_service', [
  'telegram',
  'shop_shipping',
  'parcel_pickup',
]);

export type PricedService = (typeof pricedServiceEnum.enumValues)[number];

export const servicePrices = pgTable(
  'service_prices',
  {
    service: pricedServiceEnum().primaryKey(),
    feeKurus: kurus().notNull(),
  },
  (table) => [check('service_prices_fee_check', sql`${table.feeKurus} >= 0`)],
);

export const holidays = pgTable('holidays', {
  date: date().primaryKey(),
});
