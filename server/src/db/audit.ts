import type { AuditAction } from '@mining-permits/contract/phrases/catalogue';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import type { Actor } from '../services';
import { bulkInsert } from './bulkInsert';
import type { Db } from './store';
import { auditEntries } from './tables/core';

export interface Act {
  /** Null for the server's own acts and the command line's. */
  actor: Pick<Actor, 'id' | 'role'> | null;
  action: AuditAction;
  at: Date;
  subjectId?: string;
  note?: string;
}

const insert = bulkInsert(auditEntries);

export const recordActs = (tx: Db, acts: Act[]): Promise<unknown> =>
  insert(
    tx,
    acts.map(({ actor, action, at, subjectId, note }) => ({
      actorId: actor?.id,
      byOfficer: actor !== null && hasRole(actor, OFFICERS),
      action,
      at,
      subjectId,
      note,
    }))
  );
