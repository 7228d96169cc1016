import { TYPE, type FontWeight, type TypeStyle, type TypeVariant } from '@ekraah/core/tokens';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

const TEXT_FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

/** An icon that mounts before its font has loaded renders twice, first as a blank. */
export const FONT_SOURCES = { ...TEXT_FONT_SOURCES, ...Ionicons.font };

type FontFamilies = Record<FontWeight, keyof typeof TEXT_FONT_SOURCES>;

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

export type Script = 'latin' | 'devanagari';

/** The font follows `text` rather than the app's language, since names and chat mix scripts. */
export function detectScript(text: string): Script {
  return DEVANAGARI_PATTERN.test(text) ? 'devanagari' : 'latin';
}

export function getFontStyle(variant: TypeVariant, text: string) {
  return getScriptFontStyle(variant, detectScript(text));
}

export function getScriptFontStyle(variant: TypeVariant, script: Script) {
  const { fontWeight, ...metrics }: TypeStyle = TYPE[variant];
  if (script === 'latin') return { ...metrics, fontFamily: LATIN_FAMILIES[fontWeight] };
  // Devanagari has no capitals, which are what make a small label legible.
  const { fontSize } = variant === 'label' ? TYPE.caption : metrics;
  return {
    fontFamily: DEVANAGARI_FAMILIES[fontWeight],
    fontSize,
    lineHeight: Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
  };
}
