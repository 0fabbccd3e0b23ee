import { plateKey } from '@mining-permits/contract/plates';
import { toKg } from '@mining-permits/contract/quantities';
import type {
  NewVehicle,
  Vehicle,
  VehicleChange,
  VehicleSeen,
} from '@mining-permits/contract/schemas/vehicles';
import { and, eq, exists } from 'drizzle-orm';
import { whereRefused } from '../accounts/users';
import { lockPlates } from '../db/locks';
import { users } from '../db/tables/accounts';
import { permits } from '../db/tables/permits';
import { vehicles } from '../db/tables/vehicles';
import { attachFiles } from '../files/records';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { visibleVehicle } from './queries';

type Change = Partial<typeof vehicles.$inferSelect>;

export async function addVehicle(
  context: Context,
  input: NewVehicle
): Promise<Vehicle> {
  const { db, actor, now } = context;
  const regNo = plateKey(input.regNo);
  if (!regNo) throw new Refusal('bad_plate', { field: 'regNo' });
  // A refused registration keeps no hold on a plate.
  const refusedOwner = db
    .select()
    .from(users)
    .where(and(eq(users.id, vehicles.transporterId), whereRefused));
  const [released] = await db
    .delete(vehicles)
    .where(and(eq(vehicles.regNo, regNo), exists(refusedOwner)))
    .returning();
  const [added] = await db
    .insert(vehicles)
    .values({
      regNo,
      transporterId: actor.id,
      class: input.class ?? 'truck',
      capacityKg: toKg(input.capacityTonnes),
      tareKg: input.tareTonnes && toKg(input.tareTonnes),
      fileUrl: input.fileUrl,
      blockReason: released?.blockReason,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!added)
    throw new Refusal('plate_taken', { field: 'regNo', plate: regNo });
  await attachFiles(context, [input.fileUrl], {
    recordId: added.id,
    district: null,
  });
  return visibleVehicle(context, added.id);
}

/** Under the plate's lock, so that an issue sees all of a change or none. */
export async function updateVehicle(
  context: Context,
  id: string,
  changeFor: (vehicle: Vehicle) => Change
): Promise<Vehicle> {
  await lockPlates(context.db, [(await visibleVehicle(context, id)).regNo]);
  const change = changeFor(await visibleVehicle(context, id));
  await context.db.update(vehicles).set(change).where(eq(vehicles.id, id));
  return visibleVehicle(context, id);
}

const differs = (vehicle: Vehicle, details: VehicleSeen): boolean =>
  Object.entries(details).some(
    ([name, value]) =>
      value !== undefined && value !== vehicle[name as keyof VehicleSeen]
  );

/** An edit made while the officer was reading must not pass as checked. */
export const checkVehicle = (
  context: Context,
  id: string,
  seen: VehicleSeen
): Promise<Vehicle> =>
  updateVehicle(context, id, vehicle => {
    if (differs(vehicle, seen)) throw new Refusal('changed_since_seen');
    return { checkedAt: context.now };
  });

/** It works at once, but is unchecked again if anything differs. */
export async function changeVehicle(
  context: Context,
  id: string,
  input: VehicleChange
): Promise<Vehicle> {
  const changed = await updateVehicle(context, id, vehicle => {
    const next = {
      ...vehicle,
      ...Object.fromEntries(
        Object.entries(input).filter(([, value]) => value !== undefined)
      ),
    };
    return {
      class: next.class,
      capacityKg: toKg(next.capacityTonnes),
      tareKg: next.tareTonnes && toKg(next.tareTonnes),
      fileUrl: next.fileUrl,
      checkedAt: differs(vehicle, input) ? null : undefined,
    };
  });
  await attachFiles(context, [input.fileUrl], { recordId: id, district: null });
  return changed;
}

export async function moveVehicle(
  context: Context,
  id: string,
  transporterId: string
): Promise<Vehicle> {
  const { db } = context;
  const isTransporter = and(
    eq(users.id, transporterId),
    eq(users.role, 'transporter'),
    eq(users.status, 'active')
  );
  if ((await db.$count(users, isTransporter)) === 0) {
    throw new Refusal('not_a_transporter', { field: 'transporterId' });
  }
  const moved = await updateVehicle(context, id, vehicle => {
    if (vehicle.transporterId === transporterId)
      throw new Refusal('already_the_owner', { field: 'transporterId' });
    // The details and the RC photo were the former holder's word.
    return { transporterId, fileUrl: null, checkedAt: null };
  });
  await db
    .update(permits)
    .set({ carrierId: transporterId })
    .where(eq(permits.regNo, moved.regNo));
  return moved;
}
