import type { PlaceSummary } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
  useTheme,
} from '../../design-system';
import { useDebouncedValue } from '../../services';
import { getPlaceKey, PlaceRow } from './PlaceRow';
import { usePlaceSuggestions } from './queries';

const TYPING_PAUSE_MS = 180;

interface PlaceSuggestionsProps {
  text: string;
  near: LatLng | undefined;
  onSelect: (place: PlaceSummary) => void;
  onDropPin: () => void;
}

export function PlaceSuggestions({ text, near, onSelect, onDropPin }: PlaceSuggestionsProps) {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  const query = usePlaceSuggestions(useDebouncedValue(text, TYPING_PAUSE_MS), near);
  // Listing every town's boarding points would push the other suggestions off the screen.
  const firstTown = query.data?.items.find((place) => place.kind === 'town');
  const boardingPointKeys = new Set(firstTown?.boardingPoints.map(getPlaceKey));

  return (
    <>
      <QueryState query={query} skeleton={<SkeletonList shape="row" count={4} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
          ) : (
            <ListGroup>
              {items
                .filter((place, index) => index === 0 || !boardingPointKeys.has(getPlaceKey(place)))
                .map((place) => (
                  <View key={getPlaceKey(place)}>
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
          )
        }
      </QueryState>
      <ListGroup>
        <ListRow
          icon="pin-outline"
          title={t('dropPin')}
          subtitle={t('dropPinHint')}
          onPress={onDropPin}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  boardingPoints: {
    marginLeft: SPACE.lg - 1,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderLeftWidth: 2,
  },
});
