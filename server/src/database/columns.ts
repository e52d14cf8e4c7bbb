import { bigint, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through `Date` and a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** An amount of money in kuruş. */
export const kurus = () => bigint({ mode: 'number' });
