import { formatPlate } from '@mining-permits/contract/plates';
import type { FiledForm } from '@mining-permits/contract/schemas/eservices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow } from '../../../components';
import { type Labels, useLabels } from '../../../hooks/useLabels';
import type { services } from '../../../i18n/services';
import { Whereabouts } from './parts';

type Line = [name: keyof typeof services.fields, value: string | undefined];

/** These are sentences, which go under their label. */
const PROSE = ['details', 'question'];

function linesOf({ serviceType, fields }: FiledForm, labels: Labels): Line[] {
  switch (serviceType) {
    case 'desilting':
      return [
        ['village', fields.village],
        ['plotNo', fields.plotNo],
        ['qtyTonnes', labels.tonnes(fields.qtyTonnes)],
        ['fromDay', labels.day(fields.fromDay)],
        ['toDay', labels.day(fields.toDay)],
        ['vehicles', fields.vehicles.map(formatPlate).join('\n')],
      ];
    case 'licence_renewal':
      return [
        ['siteId', fields.siteNumber],
        ['formerValidTo', labels.day(fields.formerValidTo)],
        ['validTo', labels.day(fields.validTo)],
        ['details', fields.details],
      ];
    case 'lease_area_query':
      return [
        ['question', fields.question],
        ['leaseNo', fields.leaseNo],
      ];
  }
}

export function ApplicationFields({ form }: { form: FiledForm }): ReactElement {
  const { t } = useTranslation();
  const lines = linesOf(form, useLabels()).filter(([, value]) => value);
  return (
    <>
      <Group>
        {lines.map(([name, value]) => (
          <GroupRow
            key={name}
            title={t(`services.fields.${name}`)}
            {...(PROSE.includes(name) ? { subtitle: value } : { value })}
          />
        ))}
      </Group>
      {form.serviceType === 'lease_area_query' && (
        <Whereabouts point={form.fields.location} />
      )}
    </>
  );
}
