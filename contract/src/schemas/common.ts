import Type, {
  type Static,
  type TArray,
  type TNumber,
  type TObject,
  type TProperties,
  type TSchema,
  type TString,
  type TUnsafe,
} from 'typebox';
import { DISTRICTS } from '../districts';
import { MINERALS } from '../enums';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_TONNES } from '../limits';

// Two keywords are the server's own: `transform` (ajv-keywords) tidies a
// string before it is checked, and `decimals` limits a number's places.

/** What PostgreSQL can store: no NUL and no half of a surrogate pair. */
const STORABLE = '^[^\\u0000\\p{Cs}]*$';

/** Trimmed, non-empty text. */
export const Text = (maxLength: number): TString =>
  Type.String({
    transform: ['trim'],
    minLength: 1,
    maxLength,
    pattern: STORABLE,
  });

/** One of a fixed list, in any letter case. */
export const OneOf = <Value extends string>(
  values: readonly Value[]
): TUnsafe<Value> =>
  Type.Unsafe<Value>({
    type: 'string',
    enum: values,
    transform: ['trim', 'toEnumCase'],
  });

/** A type list rather than a union, which the serializer would validate. */
export const Nullable = <Schema extends TSchema>(
  schema: Schema
): TUnsafe<Static<Schema> | null> => {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null], transform: undefined }),
  });
};

export const Tonnes = (range: object = { exclusiveMinimum: 0 }): TNumber =>
  Type.Number({ decimals: 3, maximum: MAX_TONNES, ...range });

export const Id = Type.String({
  transform: ['trim', 'toLowerCase'],
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
});
export const IdParams = Type.Object({ id: Id });

/** In answers only. A request's time is `Text`, read by `parseInstant`. */
export const Instant = Type.String({ format: 'date-time' });
export const Day = Type.String({ format: 'date', pattern: '^[12]' });
export const District = OneOf(DISTRICTS.map(({ name }) => name));
export const MineralName = OneOf(MINERALS);
export const Reason = Type.Object({ reason: Text(500) });
export const Done = Type.Object({});

export const Point = Type.Object({
  lat: Type.Number({ minimum: -90, maximum: 90 }),
  lng: Type.Number({ minimum: -180, maximum: 180 }),
});
export type Point = Static<typeof Point>;

const paging = {
  limit: Type.Optional(
    Type.Integer({
      minimum: 1,
      maximum: MAX_PAGE_SIZE,
      default: DEFAULT_PAGE_SIZE,
    })
  ),
  cursor: Type.Optional(Text(300)),
};

/** A list's query: its filters, all optional, with `limit` and `cursor`. */
export const ListQuery = <Filters extends TProperties>(filters: Filters) =>
  Type.Partial(Type.Object({ ...filters, ...paging }));

export interface Paging {
  limit?: number;
  cursor?: string;
}

export const PageOf = <Item extends TSchema>(
  item: Item
): TObject<{ items: TArray<Item>; nextCursor: TUnsafe<string | null> }> =>
  Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const RefusalBody = Type.Object({
  code: Type.String(),
  message: Type.String({ description: 'In the Accept-Language: en or hi.' }),
  field: Type.Optional(
    Type.String({ description: 'The input at fault, as a dotted path.' })
  ),
});
export type RefusalBody = Static<typeof RefusalBody>;

/** A sentence that the server worded, with a stable name for programs. */
export const Remark = Type.Object({
  kind: Type.String(),
  message: Type.String(),
});
export type Remark = Static<typeof Remark>;

export const TimelineEntry = Type.Object({ ...Remark.properties, at: Instant });
export type TimelineEntry = Static<typeof TimelineEntry>;
