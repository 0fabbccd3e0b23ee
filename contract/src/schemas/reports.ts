import Type, { type Static } from 'typebox';
import { ALERT_KINDS } from '../enums';
import { Day, District, Id, MineralName, Nullable, OneOf } from './common';

/** Both days are included. Left out, it runs from 1 January to today. */
export const ReportQuery = Type.Partial(
  Type.Object({ from: Day, to: Day, district: District })
);
export type ReportQuery = Static<typeof ReportQuery>;

const period = { from: Day, to: Day };

/** By the day of issue. Cancelled and voided permits count only as `cancelled`. */
const permitFigures = {
  permits: Type.Integer(),
  tonnes: Type.Number(),
  cancelled: Type.Integer(),
};

export const PermitReport = Type.Object({
  ...period,
  total: Type.Object(permitFigures),
  /** The most tonnes first. */
  items: Type.Array(
    Type.Object({ district: District, mineral: MineralName, ...permitFigures })
  ),
  /** Only the days that have a permit. */
  days: Type.Array(Type.Object({ day: Day, ...permitFigures })),
});
export type PermitReport = Static<typeof PermitReport>;

export const CapReport = Type.Object({
  /** A cap is annual, so this is the year in which the period ends. */
  year: Type.Integer(),
  leases: Type.Integer(),
  /** The fullest first. The CSV has those that this leaves out. */
  items: Type.Array(
    Type.Object({
      leaseId: Id,
      leaseNo: Type.String(),
      ownerName: Nullable(Type.String()),
      district: District,
      mineral: MineralName,
      capTonnes: Type.Number(),
      usedTonnes: Type.Number(),
      usedPercent: Type.Number(),
    })
  ),
});
export type CapReport = Static<typeof CapReport>;

/** Of the alerts raised in the period, whenever they were resolved. */
const alertFigures = {
  raised: Type.Integer(),
  resolved: Type.Integer(),
  meanMinutesToResolve: Nullable(Type.Integer()),
};

export const AlertReport = Type.Object({
  ...period,
  total: Type.Object(alertFigures),
  items: Type.Array(Type.Object({ kind: OneOf(ALERT_KINDS), ...alertFigures })),
});
export type AlertReport = Static<typeof AlertReport>;
