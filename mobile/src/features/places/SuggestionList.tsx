import type { PlaceSuggestion, PlaceSummary } from '@ekraah/core/api/places';
import { SPACE } from '@ekraah/core/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, useTheme } from '../../design-system';
import { getPlaceKey, PlaceRow } from './PlaceRow';

interface SuggestionListProps {
  places: PlaceSuggestion[];
  onSelect: (place: PlaceSummary) => void;
}

/** Memoised, because the previous `places` stay on the screen while the next ones load. */
export const SuggestionList = memo(function SuggestionList({
  places,
  onSelect,
}: SuggestionListProps) {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  // Listing every town's boarding points would push the other suggestions off the screen.
  const firstTown = places.find((place) => place.kind === 'town');
  const boardingPointKeys = new Set(firstTown?.boardingPoints.map(getPlaceKey));

  return (
    <ListGroup>
      {places
        .filter((place, index) => index === 0 || !boardingPointKeys.has(getPlaceKey(place)))
        .map((place, index) => (
          // Rows hold no state, so index keys let each response update them instead of remounting.
          <View key={index}>
            <PlaceRow place={place} onSelect={onSelect} />
            {place === firstTown && place.boardingPoints.length > 0 && (
              <View style={[styles.boardingPoints, { borderColor: colors.selected }]}>
                {place.boardingPoints.map((point) => (
                  <PlaceRow
                    key={getPlaceKey(point)}
                    place={point}
                    subtitle={t('boardingPoint')}
                    onSelect={onSelect}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  boardingPoints: {
    marginLeft: SPACE.lg - 1,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderLeftWidth: 2,
  },
});
