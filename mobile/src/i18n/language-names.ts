import type { Language } from '@ekraah/core/i18n';

/** Each language's name for itself, so that a reader can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };
