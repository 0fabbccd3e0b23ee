import { MINUTE_MS } from '@mining-permits/contract/time';
import type { LocalFile } from './localFile';

export async function fileForm(file: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  return form;
}

export async function handOver(
  bytes: ArrayBuffer,
  name: string,
  type: string
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
