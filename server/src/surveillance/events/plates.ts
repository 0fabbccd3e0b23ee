import { readingKey } from '@mining-permits/contract/plates';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { plateSkeleton, vehicles } from '../../db/tables/vehicles';
import { soleLookAlike } from '../rules/lookAlikes';

export interface Identity {
  plate: string;
  registered: boolean;
  /** Only once an officer has checked it. */
  tareKg: number | null;
}

interface Registered {
  reading: string;
  plate: string;
  tareKg: number | null;
}

const VEHICLE = sql`reg_no as plate, case when checked_at is not null then tare_kg end as "tareKg"`;
const KEYS = sql`${sql.placeholder('keys')}::text[]`;

const selectExact = statement<Registered>(
  sql`select ${VEHICLE} from ${vehicles} where reg_no = any(${KEYS})`
);

const selectAlike = statement<Registered>(sql`
  select reading, ${VEHICLE} from unnest(${KEYS}) as reading
  join ${vehicles} on ${plateSkeleton(sql`reg_no`)} = ${plateSkeleton(sql`reading`)}`);

/** The vehicle behind each reading, allowing for look-alike characters. */
export async function identify(
  db: Db,
  readings: string[]
): Promise<Identity[]> {
  const keys = readings.map(readingKey);
  const exact = new Map(
    (await selectExact(db, { keys })).map(row => [row.plate, row])
  );
  const unknown = [...new Set(keys.filter(key => key && !exact.has(key)))];
  const alike =
    unknown.length > 0 ? await selectAlike(db, { keys: unknown }) : [];

  return keys.map((key, index) => {
    let vehicle = exact.get(key);
    if (!vehicle) {
      const candidates = alike.filter(({ reading }) => reading === key);
      const plate = soleLookAlike(
        readings[index]!,
        candidates.map(row => row.plate)
      );
      vehicle = candidates.find(row => row.plate === plate);
    }
    return {
      plate: vehicle?.plate ?? key,
      registered: vehicle !== undefined,
      tareKg: vehicle?.tareKg ?? null,
    };
  });
}
