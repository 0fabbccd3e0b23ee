import type { AuditAction } from '@mining-permits/contract/phrases/catalogue';
import type {
  AuditEntry,
  AuditQuery,
} from '@mining-permits/contract/schemas/audit';
import type { Page } from '@mining-permits/contract/schemas/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { given, mapPage, pageOf } from '../db/paging';
import { users } from '../db/tables/accounts';
import { auditEntries } from '../db/tables/core';
import type { Context } from '../services';
import { remark } from '../words';

const { subjectId } = auditEntries;

const subject = sql<string | null>`coalesce(
  (select number from permits where id = ${subjectId}),
  (select coalesce(name, mobile) from users as named where id = ${subjectId}),
  (select reg_no from vehicles where id = ${subjectId}),
  (select number from sites where id = ${subjectId}),
  (select reg_no from alerts where id = ${subjectId}),
  (select name from checkpoints where id = ${subjectId}))`;

export async function listAudit(
  { db, language }: Context,
  query: AuditQuery
): Promise<Page<AuditEntry>> {
  const page = await pageOf(
    db
      .select({
        ...getTableColumns(auditEntries),
        actorName: users.name,
        subject,
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.actorId))
      .$dynamic(),
    {
      where: and(
        query.officersOnly || query.officerId
          ? sql`${auditEntries.byOfficer}`
          : undefined,
        given(query.officerId, id => eq(auditEntries.actorId, id)),
        given(query.subjectId, id => eq(subjectId, id))
      ),
      by: [auditEntries.seq],
      keyOf: row => [row.seq],
    },
    query
  );
  return mapPage(page, row => {
    const { kind, message } = remark(language, row.action as AuditAction);
    return {
      ...row,
      id: String(row.seq),
      at: row.at.toISOString(),
      action: kind,
      message,
    };
  });
}
