import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns the E.164 form of an Indian mobile number, or null if `text` is not one. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'IN', extract: false });
  return phone?.country === 'IN' && phone.isValid() && !phone.ext ? phone.number : null;
}

/** Formats an E.164 number for display: +91 98765 43210. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
