import { formatPlate, plateKey } from '@mining-permits/contract/plates';
import { ROLES } from '@mining-permits/contract/roles';
import type { AuditEntry } from '@mining-permits/contract/schemas/audit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, joinFacts, ListScreen, Segments, Text } from '../../components';
import { useAudit } from '../../hooks/api/useUsers';
import { type Labels, useLabels } from '../../hooks/useLabels';
import type { ScreenProps } from '../../navigation/params';

const ROLE_ACTS = ['registered', 'role_granted'];
const SCOPES = ['officers', 'everyone'] as const;

/** The server notes a role by its key, and then any district. */
function wordedRole(note: string, labels: Labels): string {
  const [key, ...district] = note.split(' ');
  const role = ROLES.find(name => name === key);
  return role
    ? joinFacts([labels.role(role), labels.district(district.join(' '))])
    : note;
}

function EntryCard({
  action,
  at,
  actorName,
  message,
  subject,
  note,
}: AuditEntry): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  return (
    <Card gap="xs">
      <Text variant="calloutStrong">{message}</Text>
      {!!subject && (
        <Text variant="value">
          {plateKey(subject) === subject ? formatPlate(subject) : subject}
        </Text>
      )}
      {!!note && (
        <Text variant="callout" color="secondary">
          {ROLE_ACTS.includes(action) ? wordedRole(note, labels) : note}
        </Text>
      )}
      <Text variant="footnote">
        {joinFacts([
          labels.moment(at),
          actorName && t('users.audit.by', { name: actorName }),
        ])}
      </Text>
    </Card>
  );
}

export function AuditScreen({ route }: ScreenProps<'Audit'>): ReactElement {
  const { subjectId, officerId } = route.params ?? {};
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('officers');
  return (
    <ListScreen
      title={t('users.audit.title')}
      list={useAudit({
        subjectId,
        officerId,
        officersOnly: scope === 'officers',
      })}
      renderItem={entry => <EntryCard {...entry} />}
      above={
        !officerId && (
          <Segments
            options={SCOPES.map(value => ({
              value,
              label: t(`users.audit.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        )
      }
      empty={{ icon: 'time', message: t('users.audit.empty') }}
    />
  );
}
