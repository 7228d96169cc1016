import { getDistanceKm } from '@ekraah/core/geometry';
import { DEFAULT_TOLERANCE_MIN, MIN_SEGMENT_KM } from '@ekraah/core/matching';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '../../design-system';
import type { ScreenProps } from '../../navigation';
import { getNow } from '../../services';
import { PlacePicker, toNamedPoint, useKnownPosition, useNearestPlace } from '../places';
import { FilterChips } from './form/FilterChips';
import { PlacesCard, type TripEnd } from './form/PlacesCard';
import { RecentSearches } from './form/RecentSearches';
import { SameGenderBanner } from './form/SameGenderBanner';
import { useRecentSearches } from './queries';
import { ResultsScreen } from './results/ResultsScreen';
import { getSoonestSearchTime, type SearchCriteria } from './search-criteria';

const TRIP_ENDS: TripEnd[] = ['from', 'to'];

/** The route's params hold the criteria, so that other screens can return to a changed search. */
export function FindRideScreen({ route: { params }, navigation }: ScreenProps<'FindRide'>) {
  const { t } = useTranslation('findRide');
  const [defaultTime] = useState(() => getSoonestSearchTime(getNow()));
  const [editedEnd, setEditedEnd] = useState<TripEnd | null>(null);
  const currentPlace = useNearestPlace(useKnownPosition() ?? null).data;
  const { addRecentSearch } = useRecentSearches();

  const criteria: SearchCriteria = {
    from: params?.from ?? (currentPlace && toNamedPoint(currentPlace)),
    to: params?.to,
    at: params?.at ?? defaultTime,
    toleranceMin: params?.toleranceMin ?? DEFAULT_TOLERANCE_MIN,
    seats: params?.seats ?? 1,
  };
  const { from, to } = criteria;

  function changeCriteria(changes: Partial<SearchCriteria>): void {
    const next = { ...criteria, ...changes };
    navigation.setParams(next);
    if (next.from && next.to) addRecentSearch({ from: next.from, to: next.to });
  }

  const form = (
    <>
      <PlacesCard
        from={from}
        to={to}
        onEdit={setEditedEnd}
        onSwap={() => changeCriteria({ from: to, to: from })}
      />
      <FilterChips criteria={criteria} onChange={changeCriteria} />
      <SameGenderBanner seatCount={criteria.seats} />
    </>
  );

  return (
    <>
      {from && to && getDistanceKm(from, to) >= MIN_SEGMENT_KM ? (
        <ResultsScreen search={{ ...criteria, from, to }} form={form} onChange={changeCriteria} />
      ) : (
        <Screen title={t('title')}>
          {form}
          {from && to && <Banner tone="warning" message={t('places.tooClose')} />}
          <RecentSearches
            onSelect={changeCriteria}
            onStart={() => setEditedEnd(from ? 'to' : 'from')}
          />
        </Screen>
      )}
      {TRIP_ENDS.map((end) => (
        <PlacePicker
          key={end}
          isOpen={editedEnd === end}
          title={t(`places.${end}`)}
          near={end === 'to' ? from : undefined}
          onSelect={({ point }) => changeCriteria({ [end]: point })}
          onClose={() => setEditedEnd(null)}
        />
      ))}
    </>
  );
}
