/** By file: each package's index would bundle all of its weights. */
export const FONT_FILES = {
  sans: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  sansBold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  mono: require('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
  monoBold: require('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
  hindi: require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  hindiBold: require('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
};
export type FontName = keyof typeof FONT_FILES;
