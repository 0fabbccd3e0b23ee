import Type, { type Static } from 'typebox';
import {
  MAX_ADDRESS_LENGTH,
  MAX_PRICE_PER_TONNE,
  ORDER_ACTIONS,
  ORDER_QUEUES,
  ORDER_STATES,
  PAYMENT_OUTCOMES,
} from '../market';
import {
  District,
  Id,
  Instant,
  ListQuery,
  MineralName,
  Nullable,
  OneOf,
  Point,
  Text,
  TimelineEntry,
  Tonnes,
} from './common';

const Price = Type.Number({
  decimals: 2,
  exclusiveMinimum: 0,
  maximum: MAX_PRICE_PER_TONNE,
});
const PriceBound = Type.Number({ minimum: 0 });

export const NewOffer = Type.Object({
  mineral: MineralName,
  pricePerTonne: Price,
  availableTonnes: Tonnes(),
  district: Type.Optional(District),
});
export type NewOffer = Static<typeof NewOffer>;

/** What is left out stays as it is. */
export const OfferChange = Type.Partial(
  Type.Object({
    pricePerTonne: Price,
    availableTonnes: Tonnes({ minimum: 0 }),
    district: District,
    active: Type.Boolean(),
  })
);
export type OfferChange = Static<typeof OfferChange>;

export const Offer = Type.Object({
  id: Id,
  sellerId: Id,
  sellerName: Nullable(Type.String()),
  mineral: MineralName,
  pricePerTonne: Type.Number(),
  availableTonnes: Type.Number(),
  district: District,
  active: Type.Boolean(),
  createdAt: Instant,
});
export type Offer = Static<typeof Offer>;

export const OfferQuery = ListQuery({
  mineral: MineralName,
  district: District,
  minPrice: PriceBound,
  maxPrice: PriceBound,
  /** The caller's own, with the paused and the sold out. */
  mine: Type.Boolean(),
});
export type OfferQuery = Static<typeof OfferQuery>;

export const NewOrder = Type.Object({
  offerId: Id,
  qtyTonnes: Tonnes(),
  deliveryPoint: Point,
  deliveryAddress: Type.Optional(Text(MAX_ADDRESS_LENGTH)),
  /** The price that the buyer saw. The order is refused if it has changed. */
  pricePerTonne: Type.Optional(Price),
});
export type NewOrder = Static<typeof NewOrder>;

export const Order = Type.Object({
  id: Id,
  number: Type.String(),
  state: OneOf(ORDER_STATES),
  offerId: Id,
  buyerId: Id,
  buyerName: Nullable(Type.String()),
  sellerId: Id,
  sellerName: Nullable(Type.String()),
  transporterId: Nullable(Id),
  transporterName: Nullable(Type.String()),
  mineral: MineralName,
  qtyTonnes: Type.Number(),
  /** On permits that are not cancelled. */
  dispatchedTonnes: Type.Number(),
  /** As the buyer confirmed it. */
  deliveredTonnes: Type.Number(),
  pricePerTonne: Type.Number(),
  amount: Type.Number(),
  pickupPoint: Point,
  deliveryPoint: Point,
  deliveryAddress: Nullable(Type.String()),
  paymentRef: Nullable(Type.String()),
  /** The latest that is not cancelled. */
  permitId: Nullable(Id),
  createdAt: Instant,
  paidAt: Nullable(Instant),
  /** Set while the seller has yet to accept. */
  acceptBy: Nullable(Instant),
  acceptedAt: Nullable(Instant),
  /** When it was cancelled, or closed with part of it dispatched. */
  closedAt: Nullable(Instant),
});
export type Order = Static<typeof Order>;

export const OrderDetail = Type.Object({
  ...Order.properties,
  /** The parties can call each other once it is paid. */
  buyerMobile: Nullable(Type.String()),
  sellerMobile: Nullable(Type.String()),
  transporterMobile: Nullable(Type.String()),
  refunds: Type.Array(
    Type.Object({
      id: Id,
      amount: Type.Number(),
      /** When the payment service took it on. */
      sentAt: Nullable(Instant),
    })
  ),
  /** Oldest first. */
  timeline: Type.Array(TimelineEntry),
  /** What the caller may do now. */
  actions: Type.Array(OneOf(ORDER_ACTIONS)),
  /** In the answer to `/pay`: the payment service's page, to open. */
  checkoutUrl: Type.Optional(Type.String()),
});
export type OrderDetail = Static<typeof OrderDetail>;

export const OrderQuery = ListQuery({
  state: OneOf(ORDER_STATES),
  only: OneOf(ORDER_QUEUES),
});
export type OrderQuery = Static<typeof OrderQuery>;

/** Any part of a plate. */
export const OrderVehicleQuery = Type.Object({ q: Type.Optional(Text(24)) });

export const Payment = Type.Object({
  /** Only the stand-in reads it. */
  outcome: Type.Optional(OneOf(PAYMENT_OUTCOMES)),
});
export type Payment = Static<typeof Payment>;

export const Confirmation = Type.Object({
  orderId: Id,
  /** The service's own, unique for each payment. */
  reference: Text(100),
  amountPaise: Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER }),
  status: OneOf(PAYMENT_OUTCOMES),
});
export type Confirmation = Static<typeof Confirmation>;

/** An accepted order that no transporter has taken. Its id is the order's. */
export const Job = Type.Object({
  id: Id,
  mineral: MineralName,
  qtyTonnes: Type.Number(),
  sellerName: Nullable(Type.String()),
  pickupPoint: Point,
  /** To about a kilometre, until the job is taken. */
  deliveryPoint: Point,
  /** In a straight line, from the place asked about to the pickup. */
  distanceKm: Type.Number(),
  routeKm: Type.Number(),
});
export type Job = Static<typeof Job>;

/** With no place, distances are from the caller's district headquarters. */
export const JobQuery = ListQuery(Point.properties);
export type JobQuery = Static<typeof JobQuery>;
