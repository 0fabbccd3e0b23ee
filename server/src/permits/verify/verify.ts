import type { Language } from '@mining-permits/contract/enums';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import type { Verdict } from '@mining-permits/contract/schemas/permits';
import { sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { lockPlates } from '../../db/locks';
import { bulkInsert } from '../../db/bulkInsert';
import { hotTransaction, statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permitChecks, permits } from '../../db/tables/permits';
import type { Actor, Clock, Services } from '../../services';
import { say } from '../../words';
import { permitsById } from '../queries';
import { sightingsOf } from '../sightings';
import { isLive } from '../state';
import { presentStep } from '../timeline';
import { presentPermit, type PermitView } from '../view';
import type { Target } from './lookUp';
import { judgePermit } from './verdict';

const SIGHTINGS_IN_VERDICT = 5;

export interface VerifyJob extends Target {
  actor: Actor;
  language: Language;
}

const insertChecks = bulkInsert(permitChecks);
const markScanned = statement(sql`
  update ${permits}
  set state = 'in_transit', scanned_at = ${sql.placeholder('now')}
  where id = any(${sql.placeholder('ids')})`);

/** Reads the permits, and makes in transit those that an officer scans first. */
async function scan(
  tx: Db,
  ids: string[],
  jobs: VerifyJob[],
  now: Date
): Promise<PermitView[]> {
  const isFirstScan = (permit: PermitView): boolean =>
    !permit.scannedAt &&
    isLive(permit, now) &&
    jobs.some(
      job => job.permitId === permit.id && hasRole(job.actor, OFFICERS)
    );

  const unlocked = await permitsById(tx, { ids });
  const plates = unlocked.filter(isFirstScan).map(({ regNo }) => regNo);
  if (plates.length === 0) return unlocked;

  // Under the plate's lock, a cancellation is either seen here or refused.
  const [, rows] = await Promise.all([
    lockPlates(tx, plates),
    permitsById(tx, { ids }),
  ]);
  const scanned = rows.filter(isFirstScan);
  await markScanned(tx, {
    ids: scanned.map(({ id }) => id),
    now: now.toISOString(),
  });
  for (const permit of scanned) {
    permit.state = 'in_transit';
    permit.scannedAt = now;
  }
  return rows;
}

function withoutPermit({
  via,
  permitId,
  plate,
  language,
}: VerifyJob): Pick<Verdict, 'result' | 'reason'> {
  const result = via === 'qr' && !permitId ? 'not_genuine' : 'not_found';
  return {
    result,
    reason: plate
      ? say(language, 'verdict.no_permit_on_plate', { plate })
      : say(language, `verdict.${result}`),
  };
}

async function verifyAll(
  tx: Db,
  jobs: VerifyJob[],
  clock: Clock
): Promise<Verdict[]> {
  const now = clock();
  const checkedAt = now.toISOString();
  const ids = jobs.flatMap(({ permitId }) => permitId ?? []);
  const [sightings, rows] = await Promise.all([
    sightingsOf(tx, ids, SIGHTINGS_IN_VERDICT),
    scan(tx, ids, jobs, now),
  ]);

  const verdicts = jobs.map((job): Verdict => {
    const permit = rows.find(({ id }) => id === job.permitId);
    if (!permit)
      return { ...withoutPermit(job), warnings: [], sightings: [], checkedAt };
    return {
      ...judgePermit(permit, now, job.language),
      permit: presentPermit(permit, now),
      sightings: sightings(permit.id).map(step =>
        presentStep(job.language, step)
      ),
      checkedAt,
    };
  });

  await insertChecks(
    tx,
    jobs.map(({ actor, via, permitId }, index) => ({
      permitId,
      via,
      userId: actor.id,
      byOfficer: hasRole(actor, OFFICERS),
      district: actor.role === 'district_officer' ? actor.district : null,
      result: verdicts[index]!.result,
      at: now,
    }))
  );
  return verdicts;
}

/** Gives verdicts by group commit; each is logged before it is answered. */
export const permitVerifier = ({
  store,
  clock,
}: Services): ((job: VerifyJob) => Promise<Verdict>) =>
  batched<VerifyJob, Verdict>(jobs =>
    hotTransaction(store, tx => verifyAll(tx, jobs, clock))
  );
