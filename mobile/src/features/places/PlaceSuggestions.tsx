import type { PlaceSummary } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, ListRow, QueryState, SkeletonList } from '../../design-system';
import { useDebouncedValue } from '../../services';
import { usePlaceSuggestions } from './queries';
import { SuggestionList } from './SuggestionList';

const TYPING_PAUSE_MS = 180;

interface PlaceSuggestionsProps {
  text: string;
  near: LatLng | undefined;
  onSelect: (place: PlaceSummary) => void;
  onDropPin: () => void;
}

/** While its other props are stable, a change to `text` renders nothing until typing pauses. */
export function PlaceSuggestions({ text, ...props }: PlaceSuggestionsProps) {
  const debouncedText = useDebouncedValue(text, TYPING_PAUSE_MS);
  return <SuggestionResults text={debouncedText} {...props} />;
}

const SuggestionResults = memo(function SuggestionResults({
  text,
  near,
  onSelect,
  onDropPin,
}: PlaceSuggestionsProps) {
  const { t } = useTranslation('places');
  const query = usePlaceSuggestions(text, near);

  return (
    <>
      <QueryState query={query} skeleton={<SkeletonList shape="row" count={4} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
          ) : (
            <SuggestionList places={items} onSelect={onSelect} />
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
});
