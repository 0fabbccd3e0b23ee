import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useDownload, usePicture } from '../../hooks/api/useFiles';
import { colors, radii, sizes } from '../../theme';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';
import { RoundButton } from '../atoms/RoundButton';
import { Spinner } from '../atoms/Spinner';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { Sheet } from './Sheet';

const THUMBNAIL = 96;
const PHOTO_SHAPE = 4 / 3;
const ENLARGED = 1400;

function PhotoSheet({
  uri,
  label,
  onClose,
}: {
  uri: string;
  label: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const photo = (
    <Image
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={enlarged ? styles.enlarged : styles.whole}
    />
  );
  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={enlarged ? 'contract' : 'expand'}
          label={t(enlarged ? 'device.fitPhoto' : 'device.enlargePhoto')}
          onPress={() => setEnlarged(!enlarged)}
        />
      }
    >
      {enlarged ? <ScrollView horizontal>{photo}</ScrollView> : photo}
    </Sheet>
  );
}

interface ProtectedImageProps {
  fileUrl: string;
  label: string;
  /** As wide as its parent, rather than a thumbnail. */
  large?: boolean;
}

/** A file that needs the user's token. A tap enlarges a photo or saves a PDF. */
export function ProtectedImage({
  fileUrl,
  label,
  large,
}: ProtectedImageProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, isFetching, refetch } = usePicture(fileUrl);
  const download = useDownload();
  const [open, setOpen] = useState(false);
  const isPdf = uri === null;

  const press = (): void => {
    if (uri) setOpen(true);
    else if (isPdf) download.mutate({ url: fileUrl, name: 'attachment.pdf' });
    else void refetch();
  };
  const standIn =
    isFetching || download.isPending ? (
      <Spinner />
    ) : (
      <>
        <Icon name={isPdf ? 'document-text' : 'refresh'} size="lg" />
        <Text variant="caption" align="center">
          {t(isPdf ? 'device.pdf' : 'device.fileFailed')}
        </Text>
      </>
    );
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={press}
        style={[styles.frame, large ? styles.large : styles.thumbnail]}
      >
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode={large ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          standIn
        )}
      </Touchable>
      {open && !!uri && (
        <PhotoSheet uri={uri} label={label} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** A record's photos and PDFs, as thumbnails. */
export function Attachments({
  fileUrls,
  onRemove,
}: {
  fileUrls: readonly string[];
  onRemove?: (fileUrl: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {fileUrls.map((fileUrl, index) => {
        const name = t('device.attachment', { number: index + 1 });
        return (
          <View key={fileUrl}>
            <ProtectedImage fileUrl={fileUrl} label={name} />
            {onRemove && (
              <View style={styles.corner}>
                <RoundButton
                  icon="close"
                  label={t('device.remove', { name })}
                  onPress={() => onRemove(fileUrl)}
                />
              </View>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.rule,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
  large: { width: '100%', aspectRatio: PHOTO_SHAPE },
  whole: { width: '100%', aspectRatio: 1 },
  enlarged: { width: ENLARGED, height: ENLARGED / PHOTO_SHAPE },
  corner: { position: 'absolute', top: 0, right: 0 },
});
