import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';

export const operatorScopeEnum = pgEnum('operator_scope', [
  'tracking',
  'lockers',
  'shop',
  'telegrams',
  'consignments',
  'payments',
  'metrics',
]);

export const operatorKeys = pgTable('operator_keys', {
  name: text().primaryKey(),
  keyHash: text().notNull().unique(),
  scopes: operatorScopeEnum().array().notNull(),
  createdAt: instant().notNull(),
});
