import type { Upload } from '@mining-permits/contract/schemas/files';
import { MINUTE_MS } from '@mining-permits/contract/time';
import type { LocalFile } from '../../services/files/localFile';
import { fileForm } from '../../services/files/transfer';
import { api } from '../client';

/** A photo on a village's 2G link outlasts the usual patience. */
const timeout = 2 * MINUTE_MS;

/** Takes a route such as `/stock`, or a `fileUrl`, which starts with /api. */
const routeOf = (url: string): string => url.replace(/^\/api(?=\/)/, '');

function textForm(text: string): FormData {
  const form = new FormData();
  form.append('file', text);
  return form;
}

/** Posts a file, or text that stands for one, as the `file` part of a multipart body. */
export const postFile = async <Answer>(
  url: string,
  file: LocalFile | string
): Promise<Answer> =>
  api.request<Answer>({
    url,
    method: 'POST',
    data: typeof file === 'string' ? textForm(file) : await fileForm(file),
    // Without it, React Native's axios would send the body as a URL form.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout,
  });

export const filesApi = {
  upload: (file: LocalFile) => postFile<Upload>('/files', file),
  blob: (url: string) =>
    api.request<Blob>({ url: routeOf(url), responseType: 'blob', timeout }),
  bytes: (url: string, params?: object) =>
    api.request<ArrayBuffer>({
      url: routeOf(url),
      params,
      responseType: 'arraybuffer',
      timeout,
    }),
};
