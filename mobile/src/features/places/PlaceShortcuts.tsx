import type { PlaceSummary } from '@ekraah/core/api/places';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListGroup,
  ListRow,
  Row,
  SectionLabel,
  Spinner,
  TextButton,
} from '../../design-system';
import { getDevice, showErrorToast } from '../../services';
import { locateUser, type LocationFailure } from './locate-user';
import type { PickedPlace } from './picked-place';
import { getPlaceKey, PlaceRow } from './PlaceRow';
import { useRecentPlaces, useSavedPlaces } from './queries';
import { getSavedPlaceName, SAVED_PLACE_ICONS } from './saved-place-display';

interface PlaceShortcutsProps {
  onSelect: (place: PickedPlace) => void;
  onSelectRecent: (place: PlaceSummary) => void;
  onDropPin: () => void;
}

/** What the picker offers before anything is typed. */
export function PlaceShortcuts({ onSelect, onSelectRecent, onDropPin }: PlaceShortcutsProps) {
  const { t } = useTranslation('places');
  const savedPlaces = useSavedPlaces().data?.items ?? [];
  const { recentPlaces, clearRecentPlaces } = useRecentPlaces();
  const locating = useMutation({ mutationFn: locateUser, onError: showErrorToast });

  function selectCurrentLocation(): void {
    // A callback passed here is skipped if the user has chosen another place in the meantime.
    locating.mutate(undefined, {
      onSuccess: (result) => {
        if (typeof result !== 'string') onSelect({ point: result, source: 'currentLocation' });
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="navigate-outline"
          title={t('useMyLocation')}
          trailing={locating.isPending ? <Spinner /> : null}
          onPress={selectCurrentLocation}
        />
        <ListRow icon="pin-outline" title={t('dropPin')} onPress={onDropPin} />
      </ListGroup>
      {typeof locating.data === 'string' && <LocationFailureBanner failure={locating.data} />}

      {savedPlaces.length > 0 && (
        <>
          <SectionLabel title={t('saved.title')} />
          <ListGroup>
            {savedPlaces.map((place) => (
              <ListRow
                key={place.id}
                icon={SAVED_PLACE_ICONS[place.kind]}
                title={getSavedPlaceName(place)}
                subtitle={place.point.label}
                trailing={null}
                onPress={() => onSelect({ point: place.point, source: 'saved' })}
              />
            ))}
          </ListGroup>
        </>
      )}

      {recentPlaces.length > 0 && (
        <>
          <Row justify="space-between">
            <SectionLabel title={t('recent')} />
            <TextButton
              label={t('clear')}
              accessibilityLabel={t('clearRecent')}
              onPress={clearRecentPlaces}
            />
          </Row>
          <ListGroup>
            {recentPlaces.map((place) => (
              <PlaceRow
                key={getPlaceKey(place)}
                place={place}
                icon="time-outline"
                onSelect={onSelectRecent}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function LocationFailureBanner({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation(['places', 'common']);
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: getDevice().openSettings,
  };
  return (
    <Banner
      tone="warning"
      message={t(`locationFailures.${failure}`)}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
