import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from './localFile';

/** Keeps a photographed A4 page legible, at a few hundred kilobytes. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.75;

/** Also turns HEIC, which the server cannot read, into JPEG. */
async function shrink(photo: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const image = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
    image.resize(
      photo.width > photo.height
        ? { width: LONGEST_SIDE }
        : { height: LONGEST_SIDE }
    );
  }
  const rendered = await image.renderAsync();
  const { uri } = await rendered.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

// Each picker gives null when the user backs out.

export async function takePhoto(): Promise<LocalFile | 'denied' | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  const photo = (await ImagePicker.launchCameraAsync()).assets?.[0];
  return photo ? shrink(photo) : null;
}

export async function choosePhoto(): Promise<LocalFile | null> {
  const photo = (await ImagePicker.launchImageLibraryAsync()).assets?.[0];
  return photo ? shrink(photo) : null;
}

/**
 * Any type unless one is given: phones know no type for KML or GeoJSON, and a
 * filter would hide those files.
 */
export async function chooseDocument(type?: string): Promise<LocalFile | null> {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  return file
    ? {
        uri: file.uri,
        name: file.name,
        type: file.mimeType || 'application/octet-stream',
      }
    : null;
}
