import { toIndiaTime } from '@ekraah/core/time';
import { formatNumber, i18n } from '../../../i18n';

/** 86.4 kg */
export function formatKilograms(kilograms: number): string {
  return i18n.t('units.kilograms', { value: formatNumber(kilograms) });
}

/** 48 L */
export function formatLitres(litres: number): string {
  return i18n.t('units.litres', { value: formatNumber(litres) });
}

/** Jan, for a `month` of 2027-01. */
export function formatMonthName(month: string): string {
  return i18n.t(`time.months.${toIndiaTime(`${month}-01`).month}`);
}

/** Jan 2027, for a `month` of 2027-01. */
export function formatMonth(month: string): string {
  return `${formatMonthName(month)} ${toIndiaTime(`${month}-01`).year}`;
}
