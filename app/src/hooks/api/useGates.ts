import { MAX_PAGE_SIZE } from '@mining-permits/contract/limits';
import type { CheckpointQuery } from '@mining-permits/contract/schemas/gates';
import { MINUTE_MS } from '@mining-permits/contract/time';
import { useQuery } from '@tanstack/react-query';
import { gatesApi } from '../../api/endpoints/gates';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

const GATES = ['gates'];

/** A large page, so that the summary usually covers every gate. */
export const useGates = (query: CheckpointQuery) =>
  usePagedList({
    queryKey: [...GATES, 'list', query],
    fetchPage: cursor =>
      gatesApi.list({ ...query, limit: MAX_PAGE_SIZE, cursor }),
    refetchInterval: MINUTE_MS,
  });

export const useGate = (id: string) =>
  useQuery({ queryKey: [...GATES, id], queryFn: () => gatesApi.one(id) });

export const NEW_GATE_DRAFT = 'new-gate';

export const useNewGate = () =>
  useWrite({ send: gatesApi.add, invalidates: [GATES], draft: NEW_GATE_DRAFT });

export const useKeyRotation = () => useWrite({ send: gatesApi.rotateKey });

export const useGateRetirement = () =>
  useWrite({ send: gatesApi.retire, invalidates: [GATES] });
