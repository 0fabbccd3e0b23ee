import type { Language } from '@mining-permits/contract/enums';
import type { Keys } from './db/keys';
import type { Db, Store } from './db/store';
import type { users } from './db/tables/accounts';

/** The only source of time, so that tests and the demo can move it. */
export type Clock = () => Date;

export interface Settings {
  /** Holds the uploaded files and the embedded database. */
  dataDir: string;
  demo: boolean;
  testPayments: boolean;
  /** A real payment service. `testPayments` takes its place. */
  paymentService?: { url: string; secret: string };
}

export interface Services {
  store: Store;
  clock: Clock;
  keys: Keys;
  settings: Settings;
}

/** The signed-in user, as the database has them at this request. */
export type Actor = Pick<
  typeof users.$inferSelect,
  'id' | 'name' | 'role' | 'district' | 'status' | 'alertNotice'
> & { sessionId: string };

/** What a rule or query works with. In a write, `db` is its transaction. */
export interface Context {
  db: Db;
  actor: Actor;
  now: Date;
  language: Language;
}
