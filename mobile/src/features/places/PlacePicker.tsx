import { MAX_PLACE_QUERY_LENGTH, type PlaceSummary } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton, ModalScreen, Stack, TextField } from '../../design-system';
import { toNamedPoint, type PickedPlace } from './picked-place';
import { PinDrop } from './PinDrop';
import { PlaceShortcuts } from './PlaceShortcuts';
import { PlaceSuggestions } from './PlaceSuggestions';
import { useKnownPosition, useRecentPlaces } from './queries';

interface PlacePickerProps {
  isOpen: boolean;
  title: string;
  /** Ranks suggestions and centres the map, such as the trip's other end. */
  near?: LatLng;
  /** Followed by `onClose`. */
  onSelect: (place: PickedPlace) => void;
  onClose: () => void;
}

export function PlacePicker({ isOpen, title, near, onSelect, onClose }: PlacePickerProps) {
  const [isDroppingPin, setIsDroppingPin] = useState(false);

  return (
    <ModalScreen
      isOpen={isOpen}
      title={title}
      isScrollable={false}
      onClose={isDroppingPin ? () => setIsDroppingPin(false) : onClose}
    >
      <PickerContent
        near={near}
        isDroppingPin={isDroppingPin}
        onDropPin={() => setIsDroppingPin(true)}
        onSelect={(place) => {
          setIsDroppingPin(false);
          onSelect(place);
          onClose();
        }}
      />
    </ModalScreen>
  );
}

interface PickerContentProps extends Pick<PlacePickerProps, 'near' | 'onSelect'> {
  isDroppingPin: boolean;
  onDropPin: () => void;
}

function PickerContent({ near, isDroppingPin, onDropPin, onSelect }: PickerContentProps) {
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const { recentPlaces, addRecentPlace } = useRecentPlaces();
  const knownPosition = useKnownPosition();
  const referencePoint = near ?? knownPosition ?? recentPlaces[0];

  const selectSearchResult = useCallback(
    (place: PlaceSummary) => {
      addRecentPlace(place);
      setText('');
      onSelect({ point: toNamedPoint(place), source: 'search' });
    },
    [addRecentPlace, onSelect],
  );

  if (isDroppingPin) {
    return (
      <PinDrop start={referencePoint} onConfirm={(point) => onSelect({ point, source: 'pin' })} />
    );
  }
  return (
    <>
      <Stack paddingX="lg" paddingY="xs">
        <TextField
          autoFocus
          isLabelHidden
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          icon="search"
          value={text}
          onChangeText={setText}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                size={34}
                color="muted"
                label={t('clearSearch')}
                onPress={() => setText('')}
              />
            )
          }
        />
      </Stack>
      <PickerOptions
        searchText={searchText}
        near={referencePoint}
        onSelect={onSelect}
        onSelectSearchResult={selectSearchResult}
        onDropPin={onDropPin}
      />
    </>
  );
}

interface PickerOptionsProps extends Omit<PickerContentProps, 'isDroppingPin'> {
  searchText: string;
  onSelectSearchResult: (place: PlaceSummary) => void;
}

/** Memoised and given a deferred `searchText`, so that a key is drawn before its options change. */
const PickerOptions = memo(function PickerOptions({
  searchText,
  near,
  onSelect,
  onSelectSearchResult,
  onDropPin,
}: PickerOptionsProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack paddingX="lg" paddingY="sm">
        {searchText ? (
          <PlaceSuggestions
            text={searchText}
            near={near}
            onSelect={onSelectSearchResult}
            onDropPin={onDropPin}
          />
        ) : (
          <PlaceShortcuts
            onSelect={onSelect}
            onSelectRecent={onSelectSearchResult}
            onDropPin={onDropPin}
          />
        )}
      </Stack>
    </ScrollView>
  );
});
