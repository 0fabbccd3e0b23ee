import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Loaded, SelectField, TextField } from '../../../components';
import { useRenewableSites } from '../../../hooks/api/useFilings';
import { useLabels } from '../../../hooks/useLabels';
import { dayOf } from '../../../utils/typed';
import { ApplicationForm } from './ApplicationForm';

export function RenewalForm(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const sites = useRenewableSites();
  return (
    <ApplicationForm
      serviceType="licence_renewal"
      defaults={{ siteId: null as string | null, validTo: '', details: '' }}
      read={typed => ({
        siteId: typed.siteId!,
        validTo: dayOf(typed.validTo),
        details: typed.details.trim() || undefined,
      })}
    >
      {field => (
        <>
          <Loaded query={sites}>
            {all => (
              <SelectField
                {...field('siteId')}
                options={all.map(site => ({
                  value: site.id,
                  label: 'leaseNo' in site ? site.leaseNo : site.licenceNo,
                  detail: t('services.hints.ends', {
                    day: labels.day(site.validTo),
                  }),
                }))}
              />
            )}
          </Loaded>
          <DateField {...field('validTo')} />
          <TextField {...field('details')} optional multiline />
        </>
      )}
    </ApplicationForm>
  );
}
