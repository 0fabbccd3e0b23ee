import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFile } from './localFile';

/** A multipart body with the file in its `file` part. */
export async function fileForm(file: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part that is given as its address, name and type.
  form.append('file', file as unknown as Blob);
  return form;
}

/** Opens the share sheet, from which the user saves, prints or sends it. */
export async function handOver(
  bytes: ArrayBuffer,
  name: string,
  type: string
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
