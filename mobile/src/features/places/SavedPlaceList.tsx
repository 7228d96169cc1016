import { MAX_NAMED_PLACES, type SavedPlace } from '@ekraah/core/api/saved-places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  confirmAction,
  IconButton,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
} from '../../design-system';
import { NamedPlaceSheet } from './NamedPlaceSheet';
import { PlacePicker } from './PlacePicker';
import { useAddSavedPlace, useRemoveSavedPlace, useSavedPlaces } from './queries';
import { getSavedPlaceName, SAVED_PLACE_ICONS } from './saved-place-display';

const FIXED_KINDS = ['home', 'work'] as const;

/** Adds, changes and removes home, work and named places. */
export function SavedPlaceList() {
  const query = useSavedPlaces();

  return (
    <QueryState query={query} skeleton={<SkeletonList shape="row" />}>
      {({ items }) => {
        const namedPlaces = items.filter((place) => place.kind === 'other');
        return (
          <ListGroup>
            {FIXED_KINDS.map((kind) => (
              <FixedPlaceEntry
                key={kind}
                kind={kind}
                place={items.find((place) => place.kind === kind)}
              />
            ))}
            {namedPlaces.map((place) => (
              <NamedPlaceEntry key={place.id} place={place} />
            ))}
            {namedPlaces.length < MAX_NAMED_PLACES && <NamedPlaceEntry />}
          </ListGroup>
        );
      }}
    </QueryState>
  );
}

function FixedPlaceEntry({
  kind,
  place,
}: {
  kind: (typeof FIXED_KINDS)[number];
  place?: SavedPlace;
}) {
  const { t } = useTranslation('places');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addPlace = useAddSavedPlace();
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {place ? (
        <SavedPlaceRow place={place} onEdit={openPicker} />
      ) : (
        <ListRow
          icon={SAVED_PLACE_ICONS[kind]}
          title={t(`saved.add.${kind}`)}
          onPress={openPicker}
        />
      )}
      <PlacePicker
        isOpen={isPickerOpen}
        title={t(`saved.kinds.${kind}`)}
        near={place?.point}
        onSelect={({ point }) => addPlace.mutate({ body: { kind, point } })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function NamedPlaceEntry({ place }: { place?: SavedPlace }) {
  const { t } = useTranslation('places');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {place ? (
        <SavedPlaceRow place={place} onEdit={openSheet} />
      ) : (
        <ListRow icon="add" title={t('saved.add.other')} onPress={openSheet} />
      )}
      {isSheetOpen && <NamedPlaceSheet place={place} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function SavedPlaceRow({ place, onEdit }: { place: SavedPlace; onEdit: () => void }) {
  const { t } = useTranslation(['places', 'common']);
  const removePlace = useRemoveSavedPlace();
  const name = getSavedPlaceName(place);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('saved.removeTitle', { name }),
      message: t('saved.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removePlace.mutate({ params: { id: place.id } });
  }

  return (
    <ListRow
      icon={SAVED_PLACE_ICONS[place.kind]}
      title={name}
      subtitle={place.point.label}
      onPress={onEdit}
      action={
        <IconButton
          icon="trash-outline"
          size={34}
          color="muted"
          label={t('saved.remove', { name })}
          isDisabled={removePlace.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
