import { MAX_DESILTING_DAYS } from '@mining-permits/contract/eservices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TextField, TonnesField } from '../../../components';
import { dayOf, numberOf } from '../../../utils/typed';
import { ApplicationForm } from './ApplicationForm';

const listOf = (typed: string): string[] =>
  typed.split(/[,;\n।]/).flatMap(part => part.trim() || []);

export function DesiltingForm(): ReactElement {
  const { t } = useTranslation();
  return (
    <ApplicationForm
      serviceType="desilting"
      defaults={{
        village: '',
        plotNo: '',
        qtyTonnes: '',
        fromDay: '',
        toDay: '',
        vehicles: '',
      }}
      read={typed => ({
        village: typed.village.trim(),
        plotNo: typed.plotNo.trim(),
        qtyTonnes: numberOf(typed.qtyTonnes),
        fromDay: dayOf(typed.fromDay),
        toDay: dayOf(typed.toDay),
        vehicles: listOf(typed.vehicles),
      })}
    >
      {field => (
        <>
          <TextField {...field('village')} />
          <TextField {...field('plotNo')} />
          <TonnesField {...field('qtyTonnes')} decimals={0} />
          <DateField {...field('fromDay')} />
          <DateField
            {...field('toDay')}
            hint={t('services.hints.toDay', { days: MAX_DESILTING_DAYS })}
          />
          <TextField
            {...field('vehicles')}
            hint={t('services.hints.vehicles')}
            autoCapitalize="characters"
            autoCorrect={false}
            multiline
          />
        </>
      )}
    </ApplicationForm>
  );
}
