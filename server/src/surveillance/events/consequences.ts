import { sql } from 'drizzle-orm';
import { newId } from '../../db/columns';
import { bulkInsert } from '../../db/bulkInsert';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permits } from '../../db/tables/permits';
import { alerts } from '../../db/tables/surveillance';
import { announce } from '../alerts/news';
import type { AlertRow } from '../alerts/present';
import type { Finding } from '../rules/facts';
import { hintsFor } from '../rules/hints';
import { hintFactsOf } from './hintFacts';
import type { Judgement } from './judge';

const insertAlerts = bulkInsert<typeof alerts, { id: string }>(
  alerts,
  sql`on conflict do nothing returning id`
);

const markPermits = statement(sql`
  update ${permits} p
  set state = case when state = 'issued' then 'in_transit' else state end,
    scanned_at = least(scanned_at, seen.at),
    reused_at = coalesce(reused_at, seen.reused)
  from (
    select id, min(at) as at, min(at) filter (where reused) as reused
    from json_to_recordset(${sql.placeholder('marks')}::text::json)
      as marks(id uuid, at timestamptz, reused boolean)
    group by id
  ) as seen
  where p.id = seen.id and p.id = any(${sql.placeholder('ids')})`);

/** Records a permit's first scan, and a second trip on it. */
export async function markScans(
  tx: Db,
  judgements: Judgement[]
): Promise<void> {
  const marks = judgements.flatMap(({ event, facts, findings }) => {
    const live = facts?.live;
    const reused = findings.some(({ kind }) => kind === 'permit_reuse');
    return live && (reused || !live.scanned)
      ? { id: live.id, at: event.capturedAt, reused }
      : [];
  });
  if (marks.length === 0) return;
  await markPermits(tx, {
    marks: JSON.stringify(marks),
    ids: marks.map(({ id }) => id),
  });
}

/** What a kind is raised only once for: a passage, or a permit's loading. */
const scopeOf = ({ event, facts }: Judgement, { kind }: Finding): string =>
  kind === 'outside_lease' && facts!.live
    ? facts!.live.id
    : `${event.checkpointId} ${+event.passageAt!} ${event.permitId ?? ''}`;

/** An alert for each finding, with its hints. Some may prove to be repeats. */
export async function draftAlerts(
  tx: Db,
  judgements: Judgement[],
  now: Date
): Promise<AlertRow[]> {
  const hintFacts = await hintFactsOf(tx, judgements);
  return judgements.flatMap(judgement =>
    judgement.findings.map(finding => {
      const known = hintFacts.get(judgement);
      const hints = known
        ? hintsFor(finding.kind, judgement.facts!, known)
        : [];
      return {
        id: newId(),
        eventId: judgement.event.id,
        district: judgement.gate.district,
        regNo: judgement.identity.plate,
        kind: finding.kind,
        scope: scopeOf(judgement, finding),
        evidence: finding.evidence,
        hints,
        hinted: hints.length > 0,
        state: 'open' as const,
        officerId: null,
        note: null,
        createdAt: now,
        resolvedAt: null,
      };
    })
  );
}

/** Stores and gives those that their scope has not raised already. */
export async function raiseAlerts(
  tx: Db,
  drafts: AlertRow[]
): Promise<AlertRow[]> {
  const [rows] = await Promise.all([
    insertAlerts(tx, drafts),
    announce(tx, 'raised', drafts),
  ]);
  const stored = new Set(rows.map(({ id }) => id));
  return drafts.filter(({ id }) => stored.has(id));
}
