import { MINUTE_MS } from '@mining-permits/contract/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { filesApi } from '../../api/endpoints/files';
import { handOver } from '../../services/files/transfer';
import { useWrite, type Write } from './useWrite';

export const PDF = 'application/pdf';

const dataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/**
 * A protected photo as a data address, or null for a PDF. It is held in memory
 * only: the phone's image cache would outlive a sign-out.
 */
export const usePicture = (fileUrl: string): UseQueryResult<string | null> =>
  useQuery({
    queryKey: ['files', fileUrl],
    queryFn: async () => {
      const blob = await filesApi.blob(fileUrl);
      return blob.type === PDF ? null : dataUri(blob);
    },
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });

interface Download {
  url: string;
  params?: object;
  /** Ends in .pdf or .csv. */
  name: string;
}

/** Saves a file in a browser, and opens the share sheet on a phone. */
export const useDownload = (): Write<Download, void> =>
  useWrite({
    send: async ({ url, params, name }: Download) =>
      handOver(
        await filesApi.bytes(url, params),
        name,
        name.endsWith('.pdf') ? PDF : 'text/csv'
      ),
  });
