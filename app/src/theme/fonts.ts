import { loadAsync } from 'expo-font';
import { FONT_FILES, type FontName } from './fontFiles';

export const loadFonts = (): Promise<void> => loadAsync(FONT_FILES);

export const fontFamily = (name: FontName): string => name;
