import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseInstant } from '@mining-permits/contract/time';
import { beforeAll, expect, it } from 'vitest';
import { readEventFile } from '../../src/surveillance/standIn/eventFile';
import { spawnCommand } from '../harness/processes';
import { useServer } from '../harness/server';
import { useGates } from './gates';

const server = useServer();
const cast = useGates(server);
let address;
beforeAll(async () => void (address = await server.listen()));

async function gate(...args) {
  const { exited, output } = spawnCommand([
    'gate',
    '--url',
    address,
    '--key',
    cast.gate.key,
    ...args,
  ]);
  return [await exited, output()];
}

it('posts one event and prints its alert', async () => {
  const { vehicleRegNo } = await cast.issue();
  expect(
    await gate(
      '--plate',
      vehicleRegNo,
      '--weight',
      '22',
      '--location',
      '25.8, 80.33'
    )
  ).toEqual([0, expect.stringContaining('high overload: Weighed 22 t')]);
});

it('posts a file, naming the line that was refused', async () => {
  const file = join(server.location.dataDir, 'events.jsonl');
  await writeFile(file, '{"vehicleRegNo":"RJ14GA0007"}\n{"weightTonnes":3}\n');
  const [code, output] = await gate('--file', file);
  expect(code).toBe(1);
  expect(output).toMatch(/RJ14GA0007.*\n {2}high no_permit.*\nline 2 refused/);
});

it('reads a table that a spreadsheet saved as Unicode text', () => {
  const table = '\ufeffplate\tweight\r\nUP32AB0041\t20.5\r\n';
  expect(readEventFile(Buffer.from(table, 'utf16le')).events).toMatchObject([
    { event: { vehicleRegNo: 'UP32AB0041', weightTonnes: 20.5 } },
  ]);
});

it.each([
  'vehicleRegNo,weightTonnes,capturedAt\nUP32AB0041,20.5,2027-01-31T14:05:00+05:30\n',
  '\ufeffGate log\r\n\r\nVehicle Reg No;Weight Tonnes;Captured At\r\nUP32AB0041;20,5;31/01/2027 14:05\r\n;;\r\n',
  'plate,weight,time\nUP32AB0041,2.05E+01,2027-01-31 14:05\n',
  'plate;weight;time\nUP32AB0041;205,0e-1;2027-01-31 14:05\n',
  '[{"vehicleRegNo":"UP32AB0041","weightTonnes":20.5,"capturedAt":"2027-01-31T14:05:00+05:30"}]',
])('reads %j', text => {
  const [{ event }, ...rest] = readEventFile(Buffer.from(text)).events;
  expect([
    event.vehicleRegNo,
    event.weightTonnes,
    parseInstant(event.capturedAt),
    rest,
  ]).toEqual(['UP32AB0041', 20.5, new Date('2027-01-31T08:35:00Z'), []]);
});

it('restores an id that a spreadsheet gave decimals, and refuses one it rounded', () => {
  const idIn = id =>
    readEventFile(Buffer.from(`id,plate\n${id},UP32AB0041`)).events[0].event.id;
  expect(['1041.0', '1041.10', '12e4'].map(idIn)).toEqual([
    '1041',
    '1041.10',
    '12e4',
  ]);
  expect(() => idIn('2.02701E+13')).toThrow('line 2: the id');
});

it('asks which way round a date is when the file does not show', () => {
  const file = Buffer.from(
    'vehicleRegNo,capturedAt\nUP32AB0041,01/02/2027 10:00\n'
  );
  expect(() => readEventFile(file)).toThrow('--date-order');
});

it.each([
  'plate,weight\nUP32AB0041,20\nGrand total,20\n',
  'plate,time,weight\nUP32AB0041,2027-01-31 14:05,20\n1 truck,,20\n',
])('does not take the last row of %j for a truck', text => {
  expect(() => readEventFile(Buffer.from(text))).toThrow('line 3');
});
