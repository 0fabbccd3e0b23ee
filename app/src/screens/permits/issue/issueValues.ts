import type { Mineral, PermitType } from '@mining-permits/contract/enums';
import { MAX_VEHICLE_TONNES } from '@mining-permits/contract/limits';
import { tonnesToDispatch } from '@mining-permits/contract/market';
import { proposedValidityHours } from '@mining-permits/contract/permitTerms';
import { toKg } from '@mining-permits/contract/quantities';
import type { Order } from '@mining-permits/contract/schemas/market';
import type {
  NewPermit,
  Permit,
} from '@mining-permits/contract/schemas/permits';
import type { StockBalance } from '@mining-permits/contract/schemas/stock';
import { HOUR_MS } from '@mining-permits/contract/time';
import type { Source } from '../../../hooks/api/useStock';
import { type Place, placeAt } from '../../../services/towns/places';
import { numberOf } from '../../../utils/typed';

export const ISSUE_DRAFT = 'issue-permit';

export interface Named {
  id: string;
  name: string | null;
}

export interface IssueValues {
  type: PermitType;
  sourceId: string;
  /** Of a stockyard. A lease has only its own. */
  mineral: Mineral | null;
  vehicleRegNo: string;
  endsPreviousTrip: boolean;
  qtyTonnes: string;
  destination: Place | null;
  address: string;
  validityHours: string;
  receiver: Named | null;
  loadingPoint: Place | null;
  otherState: string;
  otherPassNo: string;
  /** The plate of an attempt that got no answer, and so may have worked. */
  unanswered: string;
}

/** Whatever has only one possible value is chosen already. */
export function blankValues(
  source: Source,
  balances: StockBalance[]
): IssueValues {
  const [held, ...others] = balances.filter(({ qtyTonnes }) => qtyTonnes > 0);
  return {
    type: source.lease ? 'eMM11' : 'eFormC',
    sourceId: source.id,
    mineral: held && others.length === 0 ? held.mineral : null,
    vehicleRegNo: '',
    endsPreviousTrip: false,
    qtyTonnes: '',
    destination: null,
    address: '',
    validityHours: '',
    receiver: null,
    loadingPoint: null,
    otherState: '',
    otherPassNo: '',
    unanswered: '',
  };
}

/** The same trip for the next truck. Another state's pass is for one load. */
export function valuesLike(
  permit: Permit,
  source: Source | undefined
): Partial<IssueValues> {
  const { type, sourceId, mineral, receiverId, loadingPoint } = permit;
  const validMs = Date.parse(permit.validUntil) - Date.parse(permit.issuedAt);
  const loadedElsewhere =
    source &&
    (source.location.lat !== loadingPoint.lat ||
      source.location.lng !== loadingPoint.lng);
  return {
    type,
    sourceId,
    mineral,
    qtyTonnes: String(permit.qtyTonnes),
    destination: { name: permit.destination, point: permit.destPoint },
    validityHours: String(Math.round(validMs / HOUR_MS)),
    receiver: receiverId ? { id: receiverId, name: permit.receiverName } : null,
    loadingPoint: loadedElsewhere ? placeAt(loadingPoint) : null,
    otherState: permit.otherState ?? '',
  };
}

/** The rest of an order, with its quantity if one truck could carry that. */
export function valuesFor(order: Order, source: Source): Partial<IssueValues> {
  const { mineral, deliveryPoint } = order;
  const left = tonnesToDispatch(order);
  return {
    mineral,
    qtyTonnes: left <= MAX_VEHICLE_TONNES ? String(left) : '',
    destination: placeAt(deliveryPoint),
    address: order.deliveryAddress ?? '',
    validityHours: String(
      proposedValidityHours(source.location, deliveryPoint)
    ),
  };
}

export const mineralOf = (
  values: IssueValues,
  source: Source
): Mineral | null => source.lease?.mineral ?? values.mineral;

/** Takes values that have passed their fields' checks. */
export function permitOf(values: IssueValues, source: Source): NewPermit {
  const destination = values.destination!;
  return {
    type: values.type,
    sourceId: source.id,
    mineral: mineralOf(values, source)!,
    qtyTonnes: numberOf(values.qtyTonnes),
    vehicleRegNo: values.vehicleRegNo,
    endsPreviousTrip: values.endsPreviousTrip,
    destination: [values.address.trim(), destination.name]
      .filter(Boolean)
      .join(', '),
    destPoint: destination.point,
    validityHours: numberOf(values.validityHours),
    receiverId: values.receiver?.id,
    loadingPoint: values.loadingPoint?.point,
    ...(values.type === 'ISTP' && {
      otherState: values.otherState.trim() || undefined,
      otherPassNo: values.otherPassNo.trim() || undefined,
    }),
  };
}

/** In the order that the server checks them. */
const LIMITS = ['stock', 'capacity', 'cap'] as const;
export type Limit = (typeof LIMITS)[number];
/** In tonnes, each undefined while it is unknown or does not apply. */
export type Limits = Record<Limit, number | undefined>;

export const limitsExceeded = (tonnes: number, limits: Limits): Limit[] =>
  LIMITS.filter(name => toKg(tonnes) > toKg(limits[name] ?? Infinity));
