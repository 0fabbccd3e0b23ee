import { toKg, toTonnes } from './quantities';

export const ORDER_STATES = [
  'placed',
  'paid',
  'assigned',
  'dispatched',
  'delivered',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** `cancel` also stands for a seller's declining, and for closing. */
export const ORDER_ACTIONS = [
  'pay',
  'accept',
  'dispatch',
  'release',
  'cancel',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

/** `open` is paid for and not yet over. */
export const ORDER_QUEUES = ['open', 'to_accept', 'to_dispatch'] as const;
export type OrderQueue = (typeof ORDER_QUEUES)[number];

export const PAYMENT_OUTCOMES = ['paid', 'failed'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

export const HOURS_TO_ACCEPT = 48;
/** With no dispatch for this long, the buyer may close an accepted order. */
export const DAYS_TO_DISPATCH = 7;
/** In rupees. With MAX_TONNES, keeps every amount in paise exact in a double. */
export const MAX_PRICE_PER_TONNE = 100_000;
/** Leaves room for the town's name in a permit's destination. */
export const MAX_ADDRESS_LENGTH = 100;

export const tonnesToDispatch = (order: {
  qtyTonnes: number;
  dispatchedTonnes: number;
}): number => toTonnes(toKg(order.qtyTonnes) - toKg(order.dispatchedTonnes));
