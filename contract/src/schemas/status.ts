import Type, { type Static } from 'typebox';

export const Health = Type.Object({
  ok: Type.Boolean(),
  setupNeeded: Type.Boolean(),
  demo: Type.Boolean(),
  testPayments: Type.Boolean(),
});
export type Health = Static<typeof Health>;

export const Home = Type.Object({
  counts: Type.Record(Type.String(), Type.Number()),
});
export type Home = Static<typeof Home>;
