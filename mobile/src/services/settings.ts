import { LANGUAGES, type Language } from '@ekraah/core/i18n';
import { getLocales } from 'expo-localization';
import { createStore, useStore } from 'zustand';
import { i18n } from '../i18n/instance';
import { getDevice } from './platform';

export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** Choices that belong to the device, and so outlast a session. */
interface Settings {
  language: Language;
  theme: ThemeSetting;
}

const LANGUAGE_KEY = 'settings.language';
const THEME_KEY = 'settings.theme';
const DEFAULT_SETTINGS: Settings = { language: 'en', theme: 'dark' };

const settingsStore = createStore(() => DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return useStore(settingsStore);
}

export async function restoreSettings(): Promise<void> {
  const { storage } = getDevice();
  const languageCode = (await storage.getItem(LANGUAGE_KEY)) ?? getLocales()[0].languageCode;
  const themeName = await storage.getItem(THEME_KEY);
  const language = LANGUAGES.find((code) => code === languageCode) ?? DEFAULT_SETTINGS.language;
  const theme = THEME_SETTINGS.find((name) => name === themeName) ?? DEFAULT_SETTINGS.theme;
  settingsStore.setState({ language, theme });
  await i18n.changeLanguage(language);
}

export function setLanguage(language: Language): void {
  settingsStore.setState({ language });
  void i18n.changeLanguage(language);
  void getDevice().storage.setItem(LANGUAGE_KEY, language);
}

export function setTheme(theme: ThemeSetting): void {
  settingsStore.setState({ theme });
  void getDevice().storage.setItem(THEME_KEY, theme);
}
