import type {
  Verdict,
  VerifyQuery,
} from '@mining-permits/contract/schemas/permits';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { permitsApi } from '../../api/endpoints/permits';
import { haptics } from '../../services/haptics';
import { PERMITS_KEY } from './keptPermits';

/** A mutation, since a check is a scan: it is never cached or sent unasked. */
export function useVerify(): UseMutationResult<Verdict, Error, VerifyQuery> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: permitsApi.verify,
    onSuccess: ({ result }) => {
      haptics[result === 'valid' ? 'success' : 'error']();
      void client.invalidateQueries({ queryKey: PERMITS_KEY });
    },
  });
}
