import { checked } from '../../src/services/formChecks/checked';

const desilting = {
  village: 'पैलानी',
  plotNo: '112/3',
  qtyTonnes: 60,
  fromDay: '2027-03-01',
  toDay: '2027-03-10',
  vehicles: ['UP90T41'],
};

test('fields that fit the schema pass', () => {
  expect(checked('desilting', desilting)).toBe(desilting);
});

test.each([
  ['village', undefined, 'This is required'],
  ['village', 'x'.repeat(121), 'Use at most 120 characters'],
  ['qtyTonnes', 100_001, 'Must be at most 1,00,000'],
  ['toDay', '2027-02-30', 'This is not in the expected form'],
  ['vehicles', ['x'.repeat(21)], 'Use at most 20 characters'],
])('a bad %s is named, with the reason (%#)', (field, value, message) => {
  expect(() => checked('desilting', { ...desilting, [field]: value })).toThrow(
    expect.objectContaining({ field, message })
  );
});
