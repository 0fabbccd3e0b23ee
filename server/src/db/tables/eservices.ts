import {
  APPLICATION_STATES,
  COMPLAINT_STATES,
  SERVICE_TYPES,
} from '@mining-permits/contract/eservices';
import type { PhraseKey } from '@mining-permits/contract/phrases/catalogue';
import type { FiledForm } from '@mining-permits/contract/schemas/eservices';
import {
  index,
  jsonb,
  pgTable,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { id, instant, point } from '../columns';
import { users } from './accounts';

/** One line of a timeline. */
export interface Step {
  phrase: Extract<PhraseKey, `filing.${string}`>;
  at: string;
  district?: string;
  note?: string;
}

/** What a complaint and an application have in common. */
const filing = () => ({
  id: id(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** Whose officers deal with it. */
  district: text().notNull(),
  steps: jsonb().$type<Step[]>().notNull(),
  createdAt: instant().notNull(),
});

const listIndexes = (
  table: Record<'id' | 'userId' | 'district' | 'state', ExtraConfigColumn>
) => [
  index().on(table.userId, table.id),
  index().on(table.district, table.id),
  index().on(table.district, table.state, table.id),
  index().on(table.state, table.id),
];

export const complaints = pgTable(
  'complaints',
  {
    ...filing(),
    state: text({ enum: COMPLAINT_STATES }).notNull(),
    text: text().notNull(),
    location: point().notNull(),
    photos: jsonb().$type<string[]>().notNull(),
  },
  table => listIndexes(table)
);

export const applications = pgTable(
  'applications',
  {
    ...filing(),
    state: text({ enum: APPLICATION_STATES }).notNull(),
    serviceType: text({ enum: SERVICE_TYPES }).notNull(),
    fields: jsonb().$type<FiledForm['fields']>().notNull(),
    attachments: jsonb().$type<string[]>().notNull(),
    remarks: text(),
  },
  table => listIndexes(table)
);
