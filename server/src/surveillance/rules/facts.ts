import type { AlertKind, Load } from '@mining-permits/contract/enums';
import type { evidencePhrases } from '@mining-permits/contract/phrases/evidence';
import type { LatLng } from '@mining-permits/contract/places';

// Every time in the rules is in milliseconds since 1970.

export interface PermitFacts {
  id: string;
  qtyKg: number;
  issuedAt: number;
  validUntil: number;
  cancelledAt: number | null;
  /** Cancelled by an officer, not by its issuer. */
  voided: boolean;
  /** When it was delivered or unloaded, whichever came first. */
  endedAt: number | null;
  scanned: boolean;
  loadingPoint: LatLng;
  destPoint: LatLng;
  /** Where its source was at issue, if that is a stockyard. */
  stockyard: LatLng | null;
}

/** Another event of the same plate, with the truck not known to be empty. */
export interface Sighting {
  at: number;
  point: LatLng;
  gateId: string;
  permitId: string | null;
  passageAt: number;
}

export interface Scan {
  at: number;
  loaded: boolean;
}

export interface Weighing {
  load: Load;
  netKg: number | null;
  /** What a net worked out from the gross weight may be out by. */
  doubtKg: number;
}

/** All that the rules know about one event. */
export interface Facts {
  at: number;
  point: LatLng;
  loadingPoint: LatLng | null;
  weighing: Weighing;
  matched: PermitFacts | null;
  /** The matched permit, if it counts as live. */
  live: PermitFacts | null;
  /** The nearest in time, earlier and later. */
  sightings: readonly Sighting[];
  /** The live permit's other scans at this gate. */
  scans: readonly Scan[];
  /** Zero inside a lease in force at that time; Infinity if none was. */
  metresToLease: (point: LatLng, at: number) => number;
}

export interface Evidence {
  says: keyof typeof evidencePhrases;
  measured: number;
  limit: number;
  /** Whatever else the sentence names. */
  values?: Record<string, string | number>;
  otherSighting?: LatLng;
}

export interface Finding {
  kind: AlertKind;
  evidence: Evidence;
}

export type Rule = (facts: Facts) => Evidence | null;
