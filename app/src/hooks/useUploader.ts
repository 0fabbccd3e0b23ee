import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filesApi } from '../api/endpoints/files';
import { isRefusal, messageOf } from '../api/errors';
import type { LocalFile } from '../services/files/localFile';

export type Picker = () => Promise<LocalFile | 'denied' | null>;

interface Uploader {
  /** Resolves to the fileUrl, or to undefined if there is none to add. */
  add: (pick: Picker) => Promise<string | undefined>;
  busy: boolean;
  /** `file` was picked but not sent, and is kept for another try. */
  trouble?: { message: string; file?: LocalFile };
}

export function useUploader(): Uploader {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<Uploader['trouble']>();

  async function add(pick: Picker): Promise<string | undefined> {
    setTrouble(undefined);
    const file = await pick().catch(() => 'unreadable' as const);
    if (!file) return undefined;
    if (typeof file === 'string') {
      setTrouble({ message: t(`device.picking.${file}`) });
      return undefined;
    }
    setBusy(true);
    try {
      return (await filesApi.upload(file)).fileUrl;
    } catch (error) {
      const message = messageOf(error);
      setTrouble(isRefusal(error) ? { message } : { message, file });
      return undefined;
    } finally {
      setBusy(false);
    }
  }

  return { add, busy, trouble };
}
