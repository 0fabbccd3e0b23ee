import { DISTRICTS } from '@mining-permits/contract/districts';
import { type Mineral, MINERALS } from '@mining-permits/contract/enums';
import type { Option } from '../components/molecules/Segments';
import { useLabels } from './useLabels';

export function useDistrictOptions(): Option[] {
  const { district } = useLabels();
  return DISTRICTS.map(({ name }) => ({ value: name, label: district(name) }));
}

export function useMineralOptions(): Option<Mineral>[] {
  const { mineral } = useLabels();
  return MINERALS.map(value => ({ value, label: mineral(value) }));
}
