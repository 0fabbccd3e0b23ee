import { restart, sessionOf } from '../support/app';
import { ApiError } from '../../src/api/errors';
import { queryClient } from '../../src/api/queryClient';
import { expireSession, startSession } from '../../src/services/session';

const view = (id, queryFn = () => ({ id }), persist = true) =>
  queryClient.prefetchQuery({
    queryKey: ['permits', id],
    queryFn,
    staleTime: 0,
    meta: { persist },
  });
const cached = id => queryClient.getQueryState(['permits', id]);
const failing = status => () => {
  throw new ApiError({ code: 'no', message: 'No' }, status);
};

beforeEach(() => startSession(sessionOf('a')));
afterEach(() => jest.restoreAllMocks());

test('only a marked query survives a restart, with when it was fetched', async () => {
  await view('kept');
  await view('other', undefined, false);
  const { dataUpdatedAt } = cached('kept');
  await restart();
  expect(cached('kept')).toMatchObject({ data: { id: 'kept' }, dataUpdatedAt });
  expect(cached('other')).toBeUndefined();
});

test('a failed refresh keeps the copy, unless the record is withdrawn', async () => {
  await Promise.all([view('unreachable'), view('gone')]);
  await view('unreachable', failing(undefined));
  await view('gone', failing(404));
  await restart();
  expect(cached('unreachable').data).toEqual({ id: 'unreachable' });
  expect(cached('gone')).toBeUndefined();
});

test('the oldest copies make way for new ones', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  for (let id = 0; id <= 100; id++) await view(id);
  await restart();
  expect(cached(0)).toBeUndefined();
  expect(queryClient.getQueryCache().getAll()).toHaveLength(100);
});

test('after an expired sign-in, copies return for the same user only', async () => {
  await view('mine');
  await expireSession();
  await startSession(sessionOf('a'));
  expect(cached('mine').data).toEqual({ id: 'mine' });
  await expireSession();
  await startSession(sessionOf('b'));
  await restart();
  expect(cached('mine')).toBeUndefined();
});
