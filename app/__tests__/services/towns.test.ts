import { placeAt } from '../../src/services/towns/places';
import { allTowns, searchTowns } from '../../src/services/towns/towns';

const names = typed => searchTowns(typed).map(({ name }) => name);

test('finds a town however it is spaced, cased or accented', () => {
  for (const typed of ['mughal sarai', ' MUGHALSARAI', 'Mughal Sarāi']) {
    expect(names(typed)).toEqual(['Mughal Sarai']);
  }
});

test('a district in either language gives its headquarters once, then its towns', () => {
  for (const typed of ['Banda', 'बांदा', 'बाँदा']) {
    expect(names(typed).slice(0, 2)).toEqual(['Banda', 'Atarra']);
  }
  expect(names('अलीगढ')[0]).toBe('Aligarh');
});

test('every town has a Hindi name, and is found by it', () => {
  expect(allTowns().filter(({ hi }) => /[a-z]/i.test(hi))).toEqual([]);
  expect(names('अतर्रा')).toEqual(['Atarra']);
});

test('text with no letters, or no such town, finds nothing', () => {
  expect(['', '12 ,', 'Timbuktu'].flatMap(names)).toEqual([]);
});

test('a point is named after the nearest town', () => {
  expect(placeAt({ lat: 25.286, lng: 80.572 }).name).toBe('Atarra');
  expect(placeAt({ lat: 25.232, lng: 80.572 }).name).toBe('6 km from Atarra');
});
