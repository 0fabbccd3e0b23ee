import { Asset } from 'expo-asset';
import { FONT_FILES, type FontName } from './fontFiles';

/** Only declares the faces: the browser fetches each when text needs it. */
export async function loadFonts(): Promise<void> {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(
      new FontFace(`app-${name}`, source, { display: 'swap' })
    );
  }
}

export const fontFamily = (name: FontName): string =>
  `app-${name}, app-sans, app-hindi, sans-serif`;
