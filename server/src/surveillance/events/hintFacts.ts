import { indianDay } from '@mining-permits/contract/time';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permits } from '../../db/tables/permits';
import { desiltingPermissions } from '../../db/tables/surveillance';
import { vehicles } from '../../db/tables/vehicles';
import type { HintFacts } from '../rules/hints';
import { nearPlateAmong, numberVariants } from '../rules/nearPlates';
import type { Judgement } from './judge';

// A plate one character away has the same last four, or differs only in them.
const selectFacts = statement<{
  candidates: string[] | null;
  desilting: boolean;
}>(sql`
  select
    case when variants is not null then array(
      select reg_no from ${vehicles} v
      where (right(reg_no, 4) = right(asked.plate, 4) or reg_no = any(variants))
        and (
          select least(valid_until, cancelled_at, delivered_at, unloaded_at)
          from ${permits} p where p.reg_no = v.reg_no and issued_at <= asked.at
          order by issued_at desc, id desc limit 1
        ) > asked.at) end as candidates,
    exists(
      select from ${desiltingPermissions} d
      where d.reg_no = asked.plate and asked.day between from_day and to_day
    ) as desilting
  from json_to_recordset(${sql.placeholder('asked')}::text::json)
    as asked(position int, plate text, at timestamptz, day date, variants text[])
  order by position`);

/** Asked only for events that raise an alert with no live permit. */
export async function hintFactsOf(
  tx: Db,
  judgements: Judgement[]
): Promise<Map<Judgement, HintFacts>> {
  const needing = judgements.filter(
    ({ facts, findings }) => findings.length > 0 && !facts?.live
  );
  if (needing.length === 0) return new Map();
  const asked = needing.map(({ event, identity }, position) => ({
    position,
    plate: identity.plate,
    at: event.capturedAt,
    day: indianDay(event.capturedAt),
    variants: identity.registered ? null : numberVariants(identity.plate),
  }));
  const rows = await selectFacts(tx, { asked: JSON.stringify(asked) });
  return new Map(
    needing.map((judgement, index) => {
      const { candidates, desilting } = rows[index]!;
      return [
        judgement,
        {
          desilting,
          nearPlate:
            candidates && nearPlateAmong(judgement.identity.plate, candidates),
        },
      ];
    })
  );
}
