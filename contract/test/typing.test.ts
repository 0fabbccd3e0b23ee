import { describe, expect, it } from 'vitest';
import { parsePermitNumber, proposedValidityHours } from '../src/permitTerms';
import { formatPlate, plateKey, readingKey } from '../src/plates';
import { amountPaise, formatRupees } from '../src/quantities';
import { indianDay, indianYear, parseDay, parseInstant } from '../src/time';
import { mobileKey, parseNumber } from '../src/typing';

describe('plates', () => {
  it.each([
    ['up-32 ab 41', 'UP32AB0041'],
    ['UP३२AB००४१', 'UP32AB0041'],
    ['DL1LAB123', 'DL01LAB0123'],
    ['DL01LAB0123', 'DL01LAB0123'],
    ['HR737543', 'HR737543'],
    ['HR 7 3754', 'HR073754'],
    ['HR73754', 'HR730754'],
    ['22 bh 41 aa', '22BH0041AA'],
    ['urb 234', 'URB0234'],
    ['hello', null],
    ['', null],
  ])('%s has the key %s', (typed, key) => {
    expect(plateKey(typed)).toBe(key);
    if (key) expect(plateKey(formatPlate(key))).toBe(key);
  });

  it('keeps a misread as read', () => {
    expect(readingKey('up 3z ab oo41')).toBe('UP3ZABOO41');
  });
});

it.each([
  ['+91 98765 43210', '9876543210'],
  ['098765-43210', '9876543210'],
  ['९८७६५४३२१०', '9876543210'],
  ['9198765432', '9198765432'],
  ['12345', null],
])('reads the mobile number %s as %s', (typed, key) => {
  expect(mobileKey(typed)).toBe(key);
});

it.each([
  ['२०.५', 20.5],
  [' 1,25,000.50 ', 125000.5],
  ['₹ 800', 800],
  ['20,5', null],
  ['0,500', null],
  ['1e3', null],
  ['', null],
])('reads the number %s as %s', (typed, value) => {
  expect(parseNumber(typed)).toBe(value);
});

it.each([
  ['31/03/2030', '2030-03-31'],
  ['1.4.2030', '2030-04-01'],
  ['31 March, 2030', '2030-03-31'],
  ['२०३०-०३-३१', '2030-03-31'],
  ['31/02/2030', null],
  ['31/03/30', null],
])('reads the date %s as %s', (typed, day) => {
  expect(parseDay(typed)).toBe(day);
});

it.each([
  ['2027-01-06 05:30', '2027-01-06T00:00:00.000Z'],
  ['2027-01-06T05:30:00+0530', '2027-01-06T00:00:00.000Z'],
  ['2027-01-06T01:00:00.000+01', '2027-01-06T00:00:00.000Z'],
  ['2027-02-30T00:00:00Z', undefined],
  ['yesterday', undefined],
])('reads the time %s as %s', (text, instant) => {
  expect(parseInstant(text)?.toISOString()).toBe(instant);
});

it('turns the day and the year at Indian midnight', () => {
  const midnight = new Date('2026-12-31T18:30:00Z');
  expect([indianDay(midnight), indianYear(midnight)]).toEqual([
    '2027-01-01',
    2027,
  ]);
  expect(indianYear(new Date(midnight.getTime() - 1))).toBe(2026);
});

it('reads a permit number however it is typed', () => {
  expect(parsePermitNumber('emm11 ban २०२७ 42')).toBe('eMM11-BAN-2027-000042');
  expect(parsePermitNumber('BAN-2027-42')).toBeNull();
});

it('proposes 2 h and an hour for each 20 km, up to 48 h', () => {
  const from = { lat: 25, lng: 80 };
  expect(proposedValidityHours(from, { lat: 25.89, lng: 80 })).toBe(7);
  expect(proposedValidityHours(from, { lat: 10, lng: 77 })).toBe(48);
});

it('rounds money half up and prints it the Indian way', () => {
  expect(amountPaise(5, 100)).toBe(1);
  expect(amountPaise(4, 100)).toBe(0);
  expect(formatRupees(4000)).toBe('₹4,000');
  expect(formatRupees(125000.5)).toBe('₹1,25,000.50');
});
