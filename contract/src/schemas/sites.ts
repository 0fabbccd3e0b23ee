import Type, { type Static } from 'typebox';
import type { Boundary as BoundaryShape } from '../boundary';
import { REVIEW_STATES, SITE_KINDS } from '../enums';
import {
  Day,
  District,
  Id,
  Instant,
  ListQuery,
  MineralName,
  Nullable,
  OneOf,
  Point,
  Text,
  Tonnes,
} from './common';
import { FileUrl } from './files';

/** The server checks the coordinates itself, so that it can name the cause. */
const Boundary = Type.Unsafe<BoundaryShape>({
  type: 'object',
  description: 'A GeoJSON Polygon or MultiPolygon.',
  required: ['type', 'coordinates'],
  properties: {
    type: { type: 'string', enum: ['Polygon', 'MultiPolygon'] },
    coordinates: { type: 'array' },
  },
});

export const BoundaryReading = Type.Object({
  boundary: Boundary,
  areaHa: Type.Number(),
});
export type BoundaryReading = Static<typeof BoundaryReading>;

const ReviewState = OneOf(REVIEW_STATES);

export const NewLease = Type.Object({
  leaseNo: Text(60),
  mineral: MineralName,
  boundary: Boundary,
  validTo: Day,
  annualCapTonnes: Tonnes(),
  /** As the deed states it. Left out, it is the boundary's. */
  areaHa: Type.Optional(Type.Number({ exclusiveMinimum: 0, maximum: 1e6 })),
  district: Type.Optional(District),
  fileUrl: Type.Optional(FileUrl),
});
export type NewLease = Static<typeof NewLease>;

export const LeaseChange = Type.Partial(
  Type.Omit(NewLease, ['leaseNo', 'district'])
);
export type LeaseChange = Static<typeof LeaseChange>;

export const NewStockyard = Type.Object({
  licenceNo: Text(60),
  location: Point,
  validTo: Day,
  district: Type.Optional(District),
  fileUrl: Type.Optional(FileUrl),
});
export type NewStockyard = Static<typeof NewStockyard>;

export const StockyardChange = Type.Partial(
  Type.Omit(NewStockyard, ['licenceNo', 'district'])
);
export type StockyardChange = Static<typeof StockyardChange>;

const anyTerms = {
  validTo: Day,
  /** A photo of the deed or licence that gives these terms. */
  fileUrl: Nullable(FileUrl),
};

const leaseTerms = {
  ...anyTerms,
  mineral: MineralName,
  boundary: Boundary,
  areaHa: Type.Number(),
  /** The boundary's own area, whatever the lessee stated. */
  measuredHa: Type.Number(),
  annualCapTonnes: Type.Number(),
  /** A point inside the boundary, where permits load by default. */
  location: Point,
};

const stockyardTerms = { ...anyTerms, location: Point };

const proposal = {
  id: Id,
  state: ReviewState,
  /** Why it was rejected. */
  reason: Nullable(Type.String()),
  createdAt: Instant,
};

const site = {
  id: Id,
  ownerName: Nullable(Type.String()),
  district: District,
  /** Approved once any of its terms are. Until then it shows those asked for. */
  status: ReviewState,
  statusReason: Nullable(Type.String()),
  /** Approved, and not past `validTo`: permits can come from it. */
  usable: Type.Boolean(),
  createdAt: Instant,
};

export const Lease = Type.Object({
  ...site,
  ...leaseTerms,
  lesseeId: Id,
  leaseNo: Type.String(),
  capUsedTonnes: Type.Number({ description: 'Issued this calendar year.' }),
  /** New terms that wait for approval, or were just refused it. */
  change: Nullable(Type.Object({ ...proposal, ...leaseTerms })),
});
export type Lease = Static<typeof Lease>;

export const Stockyard = Type.Object({
  ...site,
  ...stockyardTerms,
  stockistId: Id,
  licenceNo: Type.String(),
  change: Nullable(Type.Object({ ...proposal, ...stockyardTerms })),
});
export type Stockyard = Static<typeof Stockyard>;

export const SiteQuery = ListQuery({ ownerId: Id });
export type SiteQuery = Static<typeof SiteQuery>;

/** Another lease that shares ground with the terms under review. */
export const Overlap = Type.Object({
  leaseId: Id,
  leaseNo: Type.String(),
  ownerName: Nullable(Type.String()),
  status: ReviewState,
  overlapHa: Type.Number(),
  boundary: Boundary,
});
export type Overlap = Static<typeof Overlap>;

/** A row of the directorate's queue of new sites and changed terms. */
export const SiteRequest = Type.Object({
  id: Id,
  siteId: Id,
  kind: OneOf(SITE_KINDS),
  number: Type.String(),
  ownerName: Nullable(Type.String()),
  district: District,
  isNew: Type.Boolean(),
  createdAt: Instant,
});
export type SiteRequest = Static<typeof SiteRequest>;
