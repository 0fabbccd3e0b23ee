import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parsePosition } from '@mining-permits/contract/coordinates';
import { MAX_BATCH_EVENTS } from '@mining-permits/contract/limits';
import type { LatLng } from '@mining-permits/contract/places';
import type { RefusalBody } from '@mining-permits/contract/schemas/common';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { Command, InvalidArgumentError, Option } from 'commander';
import { OperatorError } from '../refusal';
import { readNumber, type DateOrder } from '../surveillance/standIn/cells';
import { readEventFile } from '../surveillance/standIn/eventFile';

interface Flags {
  url: string;
  key: string;
  plate?: string;
  weight?: number;
  gross?: number;
  at?: string;
  location?: LatLng;
  photo?: string;
  file?: string;
  dateOrder?: DateOrder;
}

type Outcome = CheckpointEvent | RefusalBody;

async function post<Answer>(
  { url, key }: Flags,
  path: string,
  body: FormData | object
): Promise<Answer> {
  const isForm = body instanceof FormData;
  const response = await fetch(
    `${url.replace(/\/(api\/?)?$/, '')}/api${path}`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${key}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    }
  ).catch(() => {
    throw new OperatorError(`Cannot reach ${url}`);
  });
  const answer = await response.json();
  if (!response.ok) throw new OperatorError((answer as RefusalBody).message);
  return answer as Answer;
}

function describe(outcome: Outcome): string {
  if ('code' in outcome) return `refused: ${outcome.message}`;
  const { vehicleRegNo, capturedAt, weightTonnes, load, alerts } = outcome;
  const weight = weightTonnes === null ? `load ${load}` : `${weightTonnes} t`;
  const raised = alerts.map(
    ({ kind, severity, evidence }) =>
      `\n  ${severity} ${kind}: ${evidence.message}`
  );
  return `${vehicleRegNo ?? 'plate to be read'} at ${capturedAt}, ${weight}: ${raised.join('') || 'no alert'}`;
}

async function sendOne(flags: Flags): Promise<void> {
  const form = new FormData();
  const { plate, weight, gross, at, location, photo } = flags;
  form.set(
    'event',
    JSON.stringify({
      vehicleRegNo: plate,
      weightTonnes: weight,
      grossTonnes: gross,
      capturedAt: at,
      location,
    })
  );
  if (photo) form.set('photo', await openAsBlob(photo), 'photo');
  console.log(describe(await post(flags, '/checkpoint-events', form)));
}

async function sendFile(flags: Flags, file: string): Promise<void> {
  const { events, ignoredColumns } = readEventFile(
    await readFile(file),
    flags.dateOrder
  );
  if (ignoredColumns.length > 0)
    console.error(`Ignored columns: ${ignoredColumns.join(', ')}`);
  for (let start = 0; start < events.length; start += MAX_BATCH_EVENTS) {
    const batch = events.slice(start, start + MAX_BATCH_EVENTS);
    const { items } = await post<{ items: Outcome[] }>(
      flags,
      '/checkpoint-events/batch',
      { events: batch.map(({ event }) => event) }
    );
    for (const [index, outcome] of items.entries()) {
      if ('code' in outcome) process.exitCode = 1;
      console.log(
        `${'code' in outcome ? `${batch[index]!.place} ` : ''}${describe(outcome)}`
      );
    }
  }
}

function readPlace(typed: string): LatLng {
  const point = parsePosition(typed);
  if (!point)
    throw new InvalidArgumentError(
      'Give a latitude and a longitude, such as "25.47, 80.33".'
    );
  return point;
}

export const gateCommand = new Command('gate')
  .description("post an event, or a file of them, with a gate's key")
  .addOption(
    new Option('--key <key>', "the gate's key")
      .env('GATE_KEY')
      .makeOptionMandatory()
  )
  .option('--url <url>', "the server's address", 'http://127.0.0.1:3000')
  .option('--plate <plate>', 'the registration number')
  .option('--weight <tonnes>', 'the net load', readNumber)
  .option('--gross <tonnes>', 'the gross weight', readNumber)
  .option('--at <time>', 'when it passed, in ISO 8601 (default: now)')
  .option(
    '--location <lat,lng>',
    "where (default: the gate's own place)",
    readPlace
  )
  .option(
    '--photo <file>',
    'a JPEG, PNG or WebP; the plate may then be left out'
  )
  .addOption(
    new Option('--file <file>', 'events as JSON, JSON lines or CSV').conflicts([
      'plate',
      'weight',
      'gross',
      'at',
      'location',
      'photo',
    ])
  )
  .addOption(
    new Option(
      '--date-order <order>',
      'how the file writes 01/02/2027'
    ).choices(['dmy', 'mdy'])
  )
  .action((flags: Flags) =>
    flags.file ? sendFile(flags, flags.file) : sendOne(flags)
  );
