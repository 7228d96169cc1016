import { formatPhone } from '@ekraah/core/phone';

const COUNTRY_CODE = '+91';

export const PHONE_INPUT_PROPS = { prefix: COUNTRY_CODE, inputMode: 'tel' } as const;

/** The text for a field that shows the country code as its prefix: 98765 43210. */
export function toPhoneInputText(phone: string | null): string {
  return phone === null ? '' : formatPhone(phone).replace(COUNTRY_CODE, '').trim();
}
