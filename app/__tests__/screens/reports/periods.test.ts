import { presetsAt, trendOf } from '../../../src/screens/reports/periods';

test("presets follow India's calendar", () => {
  const { week, year } = presetsAt(new Date('2026-12-31T19:00:00Z'));
  expect(week).toEqual({ from: '2026-12-26', to: '2027-01-01' });
  expect(year).toEqual({ from: '2027-01-01', to: '2027-01-01' });
});

test('a trend has a bar for each day, or for each month of a long period', () => {
  const days = [
    { day: '2027-01-30', tonnes: 5 },
    { day: '2027-01-31', tonnes: 7 },
  ];
  const tonnes = to =>
    trendOf({ from: '2027-01-29', to, days }).bars.map(bar => bar.tonnes);
  expect(tonnes('2027-02-01')).toEqual([0, 5, 7, 0]);
  expect(tonnes('2027-03-31')).toEqual([12, 0, 0]);
});
