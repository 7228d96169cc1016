import { createInstance } from 'i18next';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The shape of `Strings` with any text, so that a translation with a missing key fails to compile. */
export type TranslationOf<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : TranslationOf<Strings[Key]>;
};

export type Translator = (
  language: Language,
  key: string,
  values?: Record<string, unknown>,
) => string;

/** For wording that the backend and the app share, such as directions, notices and SMS messages. */
export function createTranslator<Strings extends object>(strings: {
  en: Strings;
  hi: TranslationOf<Strings>;
}): Translator {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: strings.en }, hi: { translation: strings.hi } },
    lng: 'en',
    initAsync: false,
    // The output is plain text, and whatever renders it does its own escaping.
    interpolation: { escapeValue: false },
  });
  // The app narrows i18next's key type to its own catalogue, which does not hold these keys.
  const translate = instance.t as (key: string, options: object) => string;
  return (language, key, values) => translate(key, { ...values, lng: language });
}
