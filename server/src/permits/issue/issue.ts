import type { Language } from '@mining-permits/contract/enums';
import type { PermitDetail } from '@mining-permits/contract/schemas/permits';
import { recordActs } from '../../db/audit';
import { newId } from '../../db/columns';
import { batched } from '../../db/batched';
import {
  recallAnswers,
  rememberAnswers,
  type Ticket,
} from '../../db/idempotency';
import { bulkInsert } from '../../db/bulkInsert';
import { hotTransaction } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permits } from '../../db/tables/permits';
import { recountLoads } from '../../market/loads';
import { outcomeOf, Refusal } from '../../refusal';
import type { Clock, Services } from '../../services';
import { saveEntries } from '../../stock/ledger';
import { updatePermit } from '../endings';
import { countTowardsCaps } from '../leaseYears';
import { actionsFor } from '../powers';
import { qrPayloadFor } from '../qr';
import { unloading } from '../state';
import { issuing, presentStep } from '../timeline';
import { presentPermit } from '../view';
import { draftPermit, type Draft } from './draft';
import { lockFacts, platesOf, type IssueRequest } from './facts';
import { numberPermits } from './numbers';

export interface IssueJob extends IssueRequest {
  language: Language;
  ticket?: Ticket;
}

type Accepted = IssueJob & Draft & { index: number };

const insertPermits = bulkInsert(permits);

async function saveAll(
  tx: Db,
  accepted: Accepted[],
  at: Date
): Promise<PermitDetail[]> {
  await Promise.all(
    accepted.map(
      ({ endedTrip, actor }) =>
        endedTrip &&
        updatePermit(
          tx,
          endedTrip.id,
          unloading(endedTrip, actor.id, 'next_issuer', at)
        )
    )
  );
  const rows = accepted.map(({ permit }) => permit);
  // Every issuer of a district waits on its counter, so that is taken last.
  await Promise.all([
    saveEntries(
      tx,
      accepted.map(({ dispatch }) => dispatch)
    ),
    countTowardsCaps(tx, rows, 1),
    recordActs(
      tx,
      accepted.map(({ actor, permit }) => ({
        actor,
        action: 'audit.permit_issued',
        at,
        subjectId: permit.id,
      }))
    ),
    numberPermits(tx, rows),
  ]);
  const inserting = insertPermits(tx, rows);
  const answers = accepted.map(({ permit, actor, language, ticket }) => ({
    ticket,
    at,
    answer: Object.assign(presentPermit(permit, at), {
      timeline: [presentStep(language, issuing(permit))],
      actions: actionsFor(actor, permit, at),
    }),
  }));
  await Promise.all([inserting, rememberAnswers(tx, answers)]);
  for (const { order, permit } of accepted) {
    if (!order) continue;
    const params = { kg: permit.qtyKg, number: permit.number };
    await recountLoads(tx, order, { key: 'order.dispatched', at, params });
  }
  return answers.map(({ answer }) => answer);
}

async function issueAll(
  tx: Db,
  jobs: IssueJob[],
  clock: Clock
): Promise<(PermitDetail | Refusal)[]> {
  const plates = await platesOf(tx, jobs);
  const [outcomes, facts] = await Promise.all([
    recallAnswers<PermitDetail>(
      tx,
      jobs.map(({ ticket }) => ticket)
    ),
    lockFacts(tx, jobs, plates),
  ]);
  const now = clock();

  const accepted: Accepted[] = [];
  jobs.forEach((job, index) => {
    if (outcomes[index]) return;
    const stored = facts[index]!;
    const justIssued = accepted.findLast(
      ({ permit }) => permit.regNo === plates[index]
    );
    const draft = outcomeOf(() =>
      draftPermit(
        // A trip that starts in this very batch cannot be over.
        justIssued
          ? { ...job, input: { ...job.input, endsPreviousTrip: false } }
          : job,
        justIssued ? { ...stored, lastTrip: justIssued.permit } : stored,
        now
      )
    );
    if (draft instanceof Refusal) outcomes[index] = draft;
    else accepted.push({ index, ...job, ...draft });
  });

  if (accepted.length > 0) {
    const answers = await saveAll(tx, accepted, now);
    accepted.forEach(
      ({ index }, position) => (outcomes[index] = answers[position])
    );
  }
  return outcomes as (PermitDetail | Refusal)[];
}

/**
 * Issues permits by group commit. A batch holds one request for each issuer,
 * so only vehicles and number sequences are shared within it.
 */
export function permitIssuer({
  store,
  clock,
  keys,
}: Services): (
  job: Omit<IssueJob, 'id' | 'qrPayload'>
) => Promise<PermitDetail> {
  const issue = batched<IssueJob, PermitDetail>(
    jobs => hotTransaction(store, tx => issueAll(tx, jobs, clock)),
    { keyOf: job => job.actor.id }
  );
  return async job => {
    const id = newId();
    return issue({ id, qrPayload: await qrPayloadFor(keys.qrKey, id), ...job });
  };
}
