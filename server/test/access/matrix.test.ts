import { expect, it } from 'vitest';
import { EVERYONE, MATRIX, requestFor, SEEN_BY } from './matrix';
import { useWorld } from './world';

const world = useWorld();

// A wrong one-time code is a 403, and says nothing about the caller.
const isTurnedAway = ({ status, body }) =>
  [401, 403, 404].includes(status) && body.code !== 'wrong_reset_code';

it('has an entry for every route, and no other', () => {
  const routes = world.server
    .app()
    .accessRules.map(
      ({ method, url }) => `${method} ${url.replace('/api', '')}`
    );
  expect(Object.keys(MATRIX).sort()).toEqual(routes.sort());
});

it.each(Object.keys(MATRIX))('%s', async route => {
  const [allowed] = MATRIX[route];
  const { send } = await requestFor(route, world);
  const admitted = [];
  // Those to be refused go first, while the record is still there to act on.
  for (const person of [
    ...EVERYONE.filter(one => !allowed.includes(one)),
    ...allowed,
  ]) {
    const answer = await send(person);
    expect(answer.status, person).toBeLessThan(500);
    if (!isTurnedAway(answer)) admitted.push(person);
    const shown = Object.keys(SEEN_BY).filter(record =>
      answer.bytes.includes(world.ids[record])
    );
    if (route.startsWith('GET')) {
      expect(
        shown.filter(record => !SEEN_BY[record].includes(person)),
        `leaked to ${person}`
      ).toEqual([]);
    }
  }
  expect(admitted).toEqual(allowed);
});
