import { inIndia } from '@mining-permits/contract/coordinates';
import {
  MAX_DESILTING_DAYS,
  UNDECIDED_STATES,
  type ServiceType,
} from '@mining-permits/contract/eservices';
import type { LatLng } from '@mining-permits/contract/places';
import { plateKey } from '@mining-permits/contract/plates';
import type { FiledForm } from '@mining-permits/contract/schemas/eservices';
import {
  SERVICE_FORMS,
  type ServiceForms,
} from '@mining-permits/contract/schemas/serviceForms';
import { indianDay } from '@mining-permits/contract/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { applications } from '../db/tables/eservices';
import { sites, siteTerms } from '../db/tables/sites';
import { checker } from '../http/validation';
import { checkPeriod } from '../periods';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { lockSite } from '../sites/review';

type Fields = FiledForm['fields'];

export function checkPlace(point: LatLng, field: string): void {
  if (!inIndia(point)) throw new Refusal('place_outside_india', { field });
}

function checkNotPast({ now }: Context, day: string, field: string): void {
  if (day < indianDay(now)) throw new Refusal('day_in_past', { field });
}

function desilting(
  context: Context,
  fields: ServiceForms['desilting']
): Fields {
  checkNotPast(context, fields.fromDay, 'fromDay');
  checkPeriod(fields.fromDay, fields.toDay, MAX_DESILTING_DAYS, 'toDay');
  const keys = fields.vehicles.map(typed => {
    const key = plateKey(typed);
    if (!key) throw new Refusal('not_a_plate', { field: 'vehicles', typed });
    return key;
  });
  return { ...fields, vehicles: [...new Set(keys)] };
}

async function renewal(
  context: Context,
  fields: ServiceForms['licence_renewal']
): Promise<Fields> {
  const { db, actor } = context;
  const { siteId, validTo } = fields;
  const [site] = await db
    .select({ siteNumber: sites.number, formerValidTo: siteTerms.validTo })
    .from(sites)
    .innerJoin(siteTerms, eq(siteTerms.id, sites.termsId))
    .where(and(eq(sites.id, siteId), eq(sites.ownerId, actor.id)));
  if (!site) throw new Refusal('nothing_to_renew', { field: 'siteId' });
  if (validTo <= site.formerValidTo) {
    throw new Refusal('renewal_not_later', {
      field: 'validTo',
      day: site.formerValidTo,
    });
  }
  checkNotPast(context, validTo, 'validTo');
  await lockSite(db, siteId);
  const waiting = await db.$count(
    applications,
    and(
      eq(applications.userId, actor.id),
      inArray(applications.state, UNDECIDED_STATES),
      sql`${applications.fields} ->> 'siteId' = ${siteId}`
    )
  );
  if (waiting) throw new Refusal('renewal_waiting', { field: 'siteId' });
  return { ...fields, ...site };
}

function leaseAreaQuery(
  _: Context,
  fields: ServiceForms['lease_area_query']
): Fields {
  checkPlace(fields.location, 'location');
  return fields;
}

type Reader<Input> = (
  context: Context,
  input: Input
) => Fields | Promise<Fields>;

function reader<Type extends ServiceType>(
  type: Type,
  rules: Reader<ServiceForms[Type]>
): Reader<object> {
  const check = checker(SERVICE_FORMS[type]);
  return (context, input) => {
    const fields: unknown = check(input);
    if (fields instanceof Refusal) throw fields;
    return rules(context, fields as ServiceForms[Type]);
  };
}

/** Checks a form against its schema and its rules, and gives what is kept. */
export const FORM_READERS: Record<ServiceType, Reader<object>> = {
  desilting: reader('desilting', desilting),
  licence_renewal: reader('licence_renewal', renewal),
  lease_area_query: reader('lease_area_query', leaseAreaQuery),
};
