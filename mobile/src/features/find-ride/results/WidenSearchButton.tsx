import { getDistanceKm } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { Stack, TextButton } from '../../../design-system';
import { formatDuration } from '../../../i18n';
import type { CriteriaChangeHandler, RideSearch } from '../search-criteria';

const MIN_INTERCITY_KM = 35;
const WIDE_CITY_TOLERANCE_MIN = 60;
const WIDE_INTERCITY_TOLERANCE_MIN = 360;

interface WidenSearchButtonProps {
  search: RideSearch;
  onChange: CriteriaChangeHandler;
}

/** Offers a tolerance that suits the length of the trip. */
export function WidenSearchButton({ search, onChange }: WidenSearchButtonProps) {
  const { t } = useTranslation('findRide');
  const isIntercity = getDistanceKm(search.from, search.to) >= MIN_INTERCITY_KM;
  const toleranceMin = isIntercity ? WIDE_INTERCITY_TOLERANCE_MIN : WIDE_CITY_TOLERANCE_MIN;
  if (search.toleranceMin >= toleranceMin) return null;

  return (
    <Stack paddingY="xs">
      <TextButton
        icon="time-outline"
        label={t('results.widen', { duration: formatDuration(toleranceMin) })}
        onPress={() => onChange({ toleranceMin })}
      />
    </Stack>
  );
}
