const DEFAULTS = { language: 'en', theme: 'dark', fontScale: 1 };
const SMALL_PHONE = { width: 320, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };
const MEDIUM_PHONE = { width: 390, height: 844 };
/** The commonest Android width, at the largest text size that the app follows. */
const LARGE_TEXT = { viewport: { width: 360, height: 780 }, fontScale: 2 };

export const VARIANTS = [
  { name: 'en-320', viewport: SMALL_PHONE },
  { name: 'en-430', viewport: LARGE_PHONE },
  { name: 'en-light', viewport: MEDIUM_PHONE, theme: 'light' },
  { name: 'en-large', ...LARGE_TEXT },
  { name: 'hi-320', viewport: SMALL_PHONE, language: 'hi' },
  { name: 'hi-430', viewport: LARGE_PHONE, language: 'hi' },
  { name: 'hi-large', ...LARGE_TEXT, language: 'hi' },
].map((variant) => ({ ...DEFAULTS, ...variant }));

export const STANDARD_VARIANT = { ...DEFAULTS, name: 'standard', viewport: MEDIUM_PHONE };
