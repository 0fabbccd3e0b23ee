import { hash, randomBytes } from 'node:crypto';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Checkpoint,
  CheckpointQuery,
  KeyedCheckpoint,
  NewCheckpoint,
} from '@mining-permits/contract/schemas/gates';
import { HOUR_MS } from '@mining-permits/contract/time';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { given, mapPage, pageOf } from '../../db/paging';
import { checkpoints } from '../../db/tables/surveillance';
import { found, Refusal } from '../../refusal';
import type { Context } from '../../services';
import { checkInIndia } from '../../sites/boundary/check';
import { coversDistrict, whereDistrict } from '../district';

export type Gate = typeof checkpoints.$inferSelect;

const SILENT_AFTER_MS = 6 * HOUR_MS;
const WRONG_CLOCK_SHOWN_MS = HOUR_MS;

export const hashOfKey = (key: string): string => hash('sha256', key);

const newKey = (): string => `gate_${randomBytes(24).toString('hex')}`;

export function presentGate(gate: Gate, now: Date): Checkpoint {
  const heardAt = gate.lastHeardAt ?? gate.createdAt;
  return {
    id: gate.id,
    name: gate.name,
    district: gate.district,
    location: gate.location,
    createdAt: gate.createdAt.toISOString(),
    retiredAt: gate.retiredAt?.toISOString() ?? null,
    lastHeardAt: gate.lastHeardAt?.toISOString() ?? null,
    silent: !gate.retiredAt && +now - +heardAt > SILENT_AFTER_MS,
    wrongClock:
      gate.wrongClockAt !== null &&
      +heardAt - +gate.wrongClockAt < WRONG_CLOCK_SHOWN_MS,
  };
}

export async function visibleGate(
  { db, actor }: Context,
  id: string
): Promise<Gate> {
  const [gate] = await db
    .select()
    .from(checkpoints)
    .where(
      and(eq(checkpoints.id, id), whereDistrict(checkpoints.district, actor))
    );
  return found(gate);
}

export async function listGates(
  { db, actor, now }: Context,
  query: CheckpointQuery
): Promise<Page<Checkpoint>> {
  const page = await pageOf(
    db.select().from(checkpoints).$dynamic(),
    {
      where: and(
        whereDistrict(checkpoints.district, actor, query.district),
        given(query.retired, retired =>
          (retired ? isNotNull : isNull)(checkpoints.retiredAt)
        )
      ),
      by: [checkpoints.id],
      keyOf: row => [row.id],
    },
    query
  );
  return mapPage(page, gate => presentGate(gate, now));
}

export async function addGate(
  { db, actor, now }: Context,
  input: NewCheckpoint
): Promise<KeyedCheckpoint> {
  if (!coversDistrict(actor, input.district))
    throw new Refusal('gate_elsewhere', { field: 'district' });
  checkInIndia(input.location, 'location');
  const key = newKey();
  const [gate] = await db
    .insert(checkpoints)
    .values({ ...input, keyHash: hashOfKey(key), createdAt: now })
    .returning();
  return { ...presentGate(gate!, now), key };
}

async function changeGate(
  context: Context,
  id: string,
  change: Partial<Gate>
): Promise<Checkpoint> {
  await visibleGate(context, id);
  const [gate] = await context.db
    .update(checkpoints)
    .set(change)
    .where(and(eq(checkpoints.id, id), isNull(checkpoints.retiredAt)))
    .returning();
  if (!gate) throw new Refusal('gate_retired');
  return presentGate(gate, context.now);
}

export async function rotateKey(
  context: Context,
  id: string
): Promise<KeyedCheckpoint> {
  const key = newKey();
  return {
    ...(await changeGate(context, id, { keyHash: hashOfKey(key) })),
    key,
  };
}

export const retireGate = (context: Context, id: string): Promise<Checkpoint> =>
  changeGate(context, id, { retiredAt: context.now });
