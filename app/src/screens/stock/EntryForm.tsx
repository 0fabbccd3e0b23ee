import type { Mineral } from '@mining-permits/contract/enums';
import type { StockBalance } from '@mining-permits/contract/schemas/stock';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  MineralField,
  SegmentField,
  TextField,
  TonnesField,
} from '../../components';
import { stockOf, useStockEntry } from '../../hooks/api/useStock';
import { useOwnerName } from '../../hooks/api/useUsers';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';
import { showToast } from '../../services/toast';
import { numberOf } from '../../utils/typed';

/** The user says which way it goes, so that nobody types a minus sign. */
const MOVES = {
  opening: { kind: 'opening', sign: 1 },
  receipt: { kind: 'receipt', sign: 1 },
  increase: { kind: 'adjustment', sign: 1 },
  reduce: { kind: 'adjustment', sign: -1 },
} as const;
type Move = keyof typeof MOVES;

interface EntryFormProps {
  title: string;
  moves: Move[];
  start: { move: Move; mineral: Mineral | null };
  balances: StockBalance[] | undefined;
  /** Whose stock it is, if not the user's. */
  ownerId?: string;
  /** Above the fields. */
  children?: ReactNode;
}

export function EntryForm({
  title,
  moves,
  start,
  balances,
  ownerId,
  children,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const owner = useOwnerName(ownerId);
  const draft = `stock-entry/${ownerId ?? 'own'}`;
  const record = useStockEntry(draft);
  const form = useAppForm({
    defaults: { ...start, qtyTonnes: '', reason: '' },
    draft,
  });
  const { control, clearErrors } = form;
  const { move, mineral, qtyTonnes, reason } = form.watch();
  // A refusal of one kind of entry says nothing about another.
  useEffect(() => clearErrors(), [clearErrors, move]);
  const { kind, sign } = MOVES[move];
  const change = sign * numberOf(qtyTonnes);
  const before = stockOf(balances, mineral);
  const effectOn = (held: number): string =>
    t(held + change >= 0 ? 'stock.change' : 'stock.now', {
      before: labels.tonnes(held),
      after: labels.tonnes(held + change),
    });
  const onPress = form.submit(async () => {
    const entry = await record.mutateAsync({
      kind,
      ownerId,
      mineral: mineral!,
      qtyTonnes: change,
      reason: kind === 'adjustment' ? reason : undefined,
    });
    showToast(
      t('stock.saved', {
        mineral: labels.mineral(entry.mineral),
        tonnes: labels.tonnes(entry.balanceTonnes),
      })
    );
    navigation.goBack();
  });
  return (
    <FormScreen
      title={title}
      subtitle={owner}
      form={form}
      submit={{ label: t('common.save'), onPress }}
    >
      {children}
      <SegmentField
        control={control}
        name="move"
        label={t('stock.kind')}
        hint={t(`stock.hints.${move}`)}
        options={moves.map(value => ({
          value,
          label: t(`stock.moves.${value}`),
        }))}
      />
      <MineralField control={control} name="mineral" />
      <TonnesField
        control={control}
        name="qtyTonnes"
        label={t('common.quantity')}
        hint={before === undefined ? undefined : effectOn(before)}
      />
      {kind === 'adjustment' && (
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          maxLength={500}
          multiline
        />
      )}
    </FormScreen>
  );
}
