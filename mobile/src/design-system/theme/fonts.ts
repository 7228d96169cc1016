import { TYPE, type FontWeight, type TypeStyle, type TypeVariant } from '@ekraah/core/tokens';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

type FontFamilies = Record<FontWeight, keyof typeof FONT_SOURCES>;

const LATIN_FAMILIES: FontFamilies = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

const DEVANAGARI_FAMILIES: FontFamilies = {
  400: 'NotoSansDevanagari_400Regular',
  600: 'NotoSansDevanagari_600SemiBold',
  700: 'NotoSansDevanagari_700Bold',
  800: 'NotoSansDevanagari_700Bold',
};

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Vowel signs above and below the letters are clipped on a tighter line. */
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.45;

/** The font follows `text` rather than the app's language, since names and chat mix scripts. */
export function getFontStyle(variant: TypeVariant, text: string) {
  const { fontWeight, ...metrics }: TypeStyle = TYPE[variant];
  if (!DEVANAGARI_PATTERN.test(text)) return { ...metrics, fontFamily: LATIN_FAMILIES[fontWeight] };
  // Devanagari has no capitals, which are what make a small label legible.
  const { fontSize } = variant === 'label' ? TYPE.caption : metrics;
  return {
    fontFamily: DEVANAGARI_FAMILIES[fontWeight],
    fontSize,
    lineHeight: Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
  };
}
