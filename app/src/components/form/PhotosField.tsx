import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PDF } from '../../hooks/api/useFiles';
import { type Picker, useUploader } from '../../hooks/useUploader';
import {
  chooseDocument,
  choosePhoto,
  takePhoto,
} from '../../services/files/pickers';
import { Button } from '../atoms/Button';
import { Column, Row } from '../atoms/Layout';
import { Notice } from '../molecules/Notice';
import { Attachments } from '../organisms/Attachments';
import { Field, type FieldProps } from './Field';

const SOURCES = [
  { name: 'camera', icon: 'camera-outline', pick: takePhoto },
  { name: 'gallery', icon: 'images-outline', pick: choosePhoto },
  { name: 'pdf', icon: 'document-outline', pick: () => chooseDocument(PDF) },
] as const;

interface PhotosFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string[]
> {
  max: number;
  /** Takes PDFs as well as photos. */
  pdf?: boolean;
}

/** Uploads each file as it is picked. Its value is their fileUrls. */
export function PhotosField<Values extends FieldValues>({
  max,
  pdf,
  ...field
}: PhotosFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { add, busy, trouble } = useUploader();
  const unsent = trouble?.file;
  return (
    <Field {...field} notReady={busy && t('device.waitForUpload')}>
      {({ value, onChange }) => {
        const attach = (pick: Picker): void =>
          void add(pick).then(
            fileUrl => fileUrl && onChange([...new Set([...value, fileUrl])])
          );
        const remove = (gone: string): void =>
          onChange(value.filter(fileUrl => fileUrl !== gone));
        return (
          <Column gap="sm" role="group" aria-label={field.label}>
            {value.length > 0 && (
              <Attachments
                fileUrls={value}
                onRemove={busy ? undefined : remove}
              />
            )}
            {trouble && (
              <Notice
                tone="danger"
                message={trouble.message}
                action={
                  unsent && {
                    label: t('common.retry'),
                    onPress: () => attach(async () => unsent),
                  }
                }
              />
            )}
            {busy && (
              <Notice
                tone="neutral"
                icon="cloud-upload-outline"
                message={t('device.uploading')}
              />
            )}
            {!busy && value.length < max && (
              <Row>
                {SOURCES.filter(({ name }) => pdf || name !== 'pdf').map(
                  ({ name, icon, pick }) => (
                    <Button
                      key={name}
                      grow
                      variant="secondary"
                      icon={icon}
                      label={t(`device.${name}`)}
                      onPress={() => attach(pick)}
                    />
                  )
                )}
              </Row>
            )}
          </Column>
        );
      }}
    </Field>
  );
}
