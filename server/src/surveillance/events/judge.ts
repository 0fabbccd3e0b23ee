import type { Gate } from '../gates/gates';
import type { Facts, Finding } from '../rules/facts';
import { applyRules } from '../rules/index';
import { matchPermit } from '../rules/matching';
import { passageOf } from '../rules/passages';
import { weigh } from '../rules/weighing';
import type { EventRow } from './arrival';
import type { History, Seen } from './history';
import type { LeaseMap } from './leaseMap';
import type { Identity } from './plates';

export interface Case {
  event: EventRow;
  gate: Pick<Gate, 'name' | 'district'>;
  identity: Identity;
  history: History;
}

export interface Judgement extends Case {
  /** Null for an empty truck or a passing car, which the rules pass over. */
  facts: Facts | null;
  findings: Finding[];
}

/** Fills in the event's judged columns, and gives what the rules find. */
function judge(
  given: Case,
  alsoSeen: Seen[],
  metresToLease: LeaseMap
): Judgement {
  const { event, identity, history, gate } = given;
  const at = +event.capturedAt;
  const weighing = weigh(event, identity.tareKg);
  const { matched, live } = matchPermit(at, history.before, history.after);
  event.netKg = weighing.netKg;
  event.load = weighing.load;
  event.permitId = matched?.id ?? null;
  event.passageAt = null;
  event.isScan = false;
  if (
    weighing.load === 'empty' ||
    (!identity.registered && event.goodsVehicle === false)
  ) {
    return { event, gate, identity, history, facts: null, findings: [] };
  }

  const point = { lat: event.lat, lng: event.lng };
  const gateId = event.checkpointId;
  const sightings = history.sightings.concat(alsoSeen);
  const scans = sightings.filter(
    seen => seen.isScan && seen.gateId === gateId && seen.permitId === live?.id
  );
  const passageAt = passageOf(
    { at, gateId, permitId: event.permitId },
    sightings
  );
  event.passageAt = new Date(passageAt);
  event.isScan = live !== null;
  alsoSeen.push({
    at,
    point,
    gateId,
    permitId: event.permitId,
    passageAt,
    loaded: event.load === 'loaded',
    isScan: event.isScan,
  });

  const facts = {
    at,
    point,
    loadingPoint: event.loadingPoint,
    weighing,
    matched,
    live,
    sightings,
    scans,
    metresToLease,
  };
  return { event, gate, identity, history, facts, findings: applyRules(facts) };
}

/** In order, each event seeing those of its plate that came before it here. */
export function judgeAll(cases: Case[], leases: LeaseMap): Judgement[] {
  const seenByPlate = new Map<string, Seen[]>();
  return cases.map(given => {
    const { plate } = given.identity;
    if (!seenByPlate.has(plate)) seenByPlate.set(plate, []);
    return judge(given, seenByPlate.get(plate)!, leases);
  });
}
