import type { SearchResult } from '@ekraah/core/api/search';
import type { Preferences, PublicProfile } from '@ekraah/core/entities';
import {
  comparePreferences,
  MAX_POINTS,
  UNRATED_DRIVER_RATING,
  type ScoredPreferences,
  type ScorePoints,
} from '@ekraah/core/matching';
import { formatDuration, formatPersonName, i18n } from '../../../i18n';
import { getOffsetMin, type RideSearch } from '../search-criteria';

/** One sentence for each part of a result's score. */
export function explainScore(
  { ride, driver, quote, points }: SearchResult,
  search: RideSearch,
  riderPreferences: Preferences,
): Record<keyof ScorePoints, string> {
  const percent = Math.round((100 * points.overlap) / MAX_POINTS.overlap);
  return {
    overlap: i18n.t('findRide:score.overlap', { percent }),
    time: explainTime(getOffsetMin(search, quote.pickupAt)),
    preferences: explainPreferences(riderPreferences, ride.preferences),
    rating: explainRating(driver),
  };
}

function explainTime(offsetMin: number): string {
  if (offsetMin === 0) return i18n.t('findRide:score.onTime');
  const duration = formatDuration(Math.abs(offsetMin));
  return i18n.t(offsetMin < 0 ? 'findRide:score.earlier' : 'findRide:score.later', { duration });
}

function explainPreferences(rider: Preferences, ride: Preferences): string {
  const differences = Object.entries(comparePreferences(rider, ride))
    .filter(([, agreement]) => agreement < 1)
    .map(([name]) => i18n.t(`preferences.${name as keyof ScoredPreferences}`));
  if (differences.length === 0) return i18n.t('findRide:score.samePreferences');
  return i18n.t('findRide:score.differentPreferences', { names: differences.join(', ') });
}

function explainRating(driver: PublicProfile): string {
  const name = formatPersonName(driver);
  return driver.ratingCount === 0
    ? i18n.t('findRide:score.unrated', { name, rating: UNRATED_DRIVER_RATING })
    : i18n.t('findRide:score.rated', { name, rating: driver.ratingAvg.toFixed(1) });
}
