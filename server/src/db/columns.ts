import type { LatLng } from '@mining-permits/contract/places';
import { bigint, jsonb, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ordered by time, so that new rows land at the end of an index. */
export const newId = (): string => v7();

export const id = () => uuid().primaryKey().$defaultFn(newId);
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
/** Kilograms or paise. */
export const whole = () => bigint({ mode: 'number' });
export const point = () => jsonb().$type<LatLng>();
