import type { Language } from '@ekraah/core/i18n';
import { createInstance } from 'i18next';
import { resources } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

const STORAGE_KEY = 'ekraah.language';

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18n.init({
  resources,
  lng: toLanguage(getStorage()?.getItem(STORAGE_KEY) ?? navigator.language),
  defaultNS: 'common',
  // React renders strings as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return toLanguage(i18n.language);
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  getStorage()?.setItem(STORAGE_KEY, language);
}

/** A browser that blocks site data throws here, and must still show a shared trip. */
function getStorage(): Storage | undefined {
  try {
    return localStorage;
  } catch {
    return undefined;
  }
}

function toLanguage(languageTag: string): Language {
  return languageTag.startsWith('hi') ? 'hi' : 'en';
}
