import type { Notice } from '../entities';
import { createTranslator, type Language } from '../i18n';
import { NOTICE_STRINGS_EN } from './strings-en';
import { NOTICE_STRINGS_HI } from './strings-hi';

const translate = createTranslator({ en: NOTICE_STRINGS_EN, hi: NOTICE_STRINGS_HI });

/** The wording of a notice, for the inbox, a toast and an SMS alike. */
export function describeNotice(
  { kind, actorName, details }: Pick<Notice, 'kind' | 'actorName' | 'details'>,
  language: Language,
): { title: string; body: string } {
  const sentences = [
    translate(language, `kinds.${kind}.body`, {
      name: actorName ?? translate(language, 'unknownActor'),
      amount: `₹${(details.amountInr ?? 0).toLocaleString('en-IN')}`,
    }),
  ];
  if (details.reason) sentences.push(translate(language, 'reason', { reason: details.reason }));
  return { title: translate(language, `kinds.${kind}.title`), body: sentences.join(' ') };
}
