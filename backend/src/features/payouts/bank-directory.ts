import { createRequire } from 'node:module';
import { createFieldError } from '../../lib/errors';

const BANK_CODE_LENGTH = 4;

// The package is CommonJS without type declarations, and it publishes bank names only as a dataset.
const require = createRequire(import.meta.url);
const ifscDirectory = require('ifsc') as { validate: (ifsc: string) => boolean };
const bankNames = require('ifsc/src/banknames.json') as Partial<Record<string, string>>;

/** Checks `ifsc` against the bundled list of branches, with no network call. */
export function requireBankName(ifsc: string): string {
  const bankName = bankNames[ifsc.slice(0, BANK_CODE_LENGTH)];
  if (!bankName || !ifscDirectory.validate(ifsc)) throw createFieldError('ifsc', 'unknown_ifsc');
  return bankName;
}
