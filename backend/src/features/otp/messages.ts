import type { Language } from '@ekraah/core/i18n';
import type { Row } from '../../lib/database';

type OtpTemplate = (code: string, lifetimeMinutes: number) => string;

// The code comes first, where a notification preview and the keyboard's autofill find it.
export const OTP_TEMPLATES: Record<Language, Record<Row.OtpPurpose, OtpTemplate>> = {
  en: {
    phone: (code, minutes) =>
      `${code} is your Ekraah code to verify this number. It works for ${minutes} minutes. Don't share it with anyone.`,
    payout_account: (code, minutes) =>
      `${code} is your Ekraah code to change your bank account. It works for ${minutes} minutes. Don't share it with anyone.`,
  },
  hi: {
    phone: (code, minutes) =>
      `${code} इस नंबर की पुष्टि के लिए आपका Ekraah कोड है। यह ${minutes} मिनट तक चलेगा। इसे किसी को न बताएँ।`,
    payout_account: (code, minutes) =>
      `${code} बैंक खाता बदलने के लिए आपका Ekraah कोड है। यह ${minutes} मिनट तक चलेगा। इसे किसी को न बताएँ।`,
  },
};
