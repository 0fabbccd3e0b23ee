import { hasRole, PUBLIC_ROLES } from '@mining-permits/contract/roles';
import type {
  RoleDocument,
  RoleRegistration,
  User,
} from '@mining-permits/contract/schemas/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { roleDocuments } from '../db/tables/accounts';
import { sites } from '../db/tables/sites';
import { vehicles } from '../db/tables/vehicles';
import { attachFiles } from '../files/records';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { addLease, addStockyard } from '../sites/propose';
import { addVehicle } from '../vehicles/changes';
import { lockUser, updateUser } from './users';

type Paper = Pick<RoleDocument, 'kind' | 'number'> & { fileUrl?: string };

function required<Part>(part: Part | undefined, field: string): Part {
  if (!part) throw new Refusal('field_required', { field });
  return part;
}

/** Adds what the role trades with, whose own number is its role document. */
async function addHolding(
  context: Context,
  input: RoleRegistration
): Promise<Paper | undefined> {
  switch (input.role) {
    case 'lessee': {
      const { leaseNo, fileUrl } = await addLease(
        context,
        required(input.lease, 'lease')
      );
      return { kind: 'lease', number: leaseNo, fileUrl: fileUrl ?? undefined };
    }
    case 'stockist': {
      const { licenceNo, fileUrl } = await addStockyard(
        context,
        required(input.stockyard, 'stockyard')
      );
      return {
        kind: 'stockist_licence',
        number: licenceNo,
        fileUrl: fileUrl ?? undefined,
      };
    }
    case 'transporter': {
      const { regNo, fileUrl } = await addVehicle(
        context,
        required(input.vehicle, 'vehicle')
      );
      return {
        kind: 'vehicle_rc',
        number: regNo,
        fileUrl: fileUrl ?? undefined,
      };
    }
  }
}

/** A registration cannot change under the reviewer, only after a refusal. */
export async function registerRole(
  outer: Context,
  input: RoleRegistration
): Promise<User> {
  const { role, name, district, documents = [] } = input;
  const context = { ...outer, actor: { ...outer.actor, role, name, district } };
  const { db } = context;
  const { id, ...user } = await lockUser(outer);
  if (user.role && !(user.status === 'pending' && user.statusReason)) {
    throw new Refusal('already_registered');
  }
  await db.delete(roleDocuments).where(eq(roleDocuments.userId, id));
  await db.delete(sites).where(eq(sites.ownerId, id));
  // Registering again must not lift an officer's block.
  await db
    .delete(vehicles)
    .where(and(eq(vehicles.transporterId, id), isNull(vehicles.blockReason)));
  // While the refusal stands, so that a blocked plate can be taken again.
  const own = await addHolding(context, input);

  const status = hasRole(input, PUBLIC_ROLES) ? 'active' : 'pending';
  const registered = await updateUser(db, id, {
    role,
    name,
    district,
    status,
    statusReason: null,
  });
  const papers =
    !own || documents.some(({ kind }) => kind === own.kind)
      ? documents
      : [own, ...documents];
  await attachFiles(
    context,
    papers.map(({ fileUrl }) => fileUrl),
    { recordId: id, district }
  );
  if (papers.length > 0)
    await db
      .insert(roleDocuments)
      .values(papers.map(paper => ({ ...paper, userId: id })));
  return registered;
}
