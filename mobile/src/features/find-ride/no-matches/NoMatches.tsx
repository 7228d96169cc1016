import { useTranslation } from 'react-i18next';
import { Card, QueryState, SkeletonList, Stack, StatusHeader } from '../../../design-system';
import { formatDuration, formatTime } from '../../../i18n';
import { useAlternatives } from '../queries';
import { WidenSearchButton } from '../results/WidenSearchButton';
import type { CriteriaChangeHandler, RideSearch } from '../search-criteria';
import { AlternativeRides } from './AlternativeRides';
import { RideAlertControl } from './RideAlertControl';

interface NoMatchesProps {
  search: RideSearch;
  onChange: CriteriaChangeHandler;
}

export function NoMatches({ search, onChange }: NoMatchesProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'noMatches' });
  const alternativesQuery = useAlternatives(search);

  return (
    <Stack>
      <Card>
        <StatusHeader
          size="small"
          icon="car-outline"
          title={t('title')}
          message={t('message', {
            duration: formatDuration(search.toleranceMin),
            time: formatTime(search.at),
          })}
        />
        <RideAlertControl search={search} />
        <WidenSearchButton search={search} onChange={onChange} />
      </Card>
      <QueryState query={alternativesQuery} skeleton={<SkeletonList count={1} />}>
        {(alternatives) => <AlternativeRides alternatives={alternatives} search={search} />}
      </QueryState>
    </Stack>
  );
}
