import type { ErrorBody, ErrorCode } from '@ekraah/core/errors';
import { isAxiosError } from 'axios';
import { i18n } from '../i18n/instance';

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<{ error?: ErrorBody }>(error) ? error.response?.data.error?.code : undefined;
}

/** A sentence for the user. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  if (!code) return i18n.t('errors.network');
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t('errors.unknown') });
}
