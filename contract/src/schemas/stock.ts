import Type, { type Static } from 'typebox';
import { STOCK_ENTRY_KINDS } from '../enums';
import { MAX_TONNES } from '../limits';
import {
  Day,
  Id,
  Instant,
  ListQuery,
  MineralName,
  Nullable,
  OneOf,
  Text,
  Tonnes,
} from './common';

export const StockBalance = Type.Object({
  mineral: MineralName,
  qtyTonnes: Type.Number(),
});
export type StockBalance = Static<typeof StockBalance>;

/** `ownerId` is for officers. */
export const StockQuery = ListQuery({ ownerId: Id });
export type StockQuery = Static<typeof StockQuery>;

export const NewStockEntry = Type.Object({
  kind: OneOf(['opening', 'receipt', 'adjustment']),
  mineral: MineralName,
  /** Signed for an adjustment. */
  qtyTonnes: Tonnes({ minimum: -MAX_TONNES }),
  permitId: Type.Optional(Id),
  reason: Type.Optional(Text(500)),
  ownerId: Type.Optional(Id),
});
export type NewStockEntry = Static<typeof NewStockEntry>;

export const StockEntry = Type.Object({
  id: Id,
  ownerId: Id,
  mineral: MineralName,
  /** An adjustment with a `permitId` reverses that permit's dispatch. */
  kind: OneOf(STOCK_ENTRY_KINDS),
  qtyTonnes: Type.Number(),
  /** Of this mineral, after this entry. */
  balanceTonnes: Type.Number(),
  permitId: Nullable(Id),
  permitNumber: Nullable(Type.String()),
  reason: Nullable(Type.String()),
  at: Instant,
});
export type StockEntry = Static<typeof StockEntry>;

export const LedgerQuery = ListQuery({
  ownerId: Id,
  mineral: MineralName,
  from: Day,
  to: Day,
});
export type LedgerQuery = Static<typeof LedgerQuery>;
