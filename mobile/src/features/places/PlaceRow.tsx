import type { PlaceKind, PlaceSummary } from '@ekraah/core/api/places';
import { memo } from 'react';
import { ListRow, type IconName } from '../../design-system';
import { useSettings } from '../../services';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  town: 'business-outline',
  locality: 'location-outline',
  junction: 'git-merge-outline',
  station: 'train-outline',
  stop: 'bus-outline',
  airport: 'airplane-outline',
  office: 'briefcase-outline',
  landmark: 'flag-outline',
  street: 'trail-sign-outline',
};

interface PlaceRowProps {
  place: PlaceSummary;
  /** Defaults to the place's area. */
  subtitle?: string;
  icon?: IconName;
  onSelect: (place: PlaceSummary) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  subtitle = place.area,
  icon = KIND_ICONS[place.kind],
  onSelect,
}: PlaceRowProps) {
  const { language } = useSettings();
  const title = language === 'hi' ? (place.hindiLabel ?? place.label) : place.label;
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={title}
      subtitle={subtitle}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
});

export function getPlaceKey({ label, lat, lng }: PlaceSummary): string {
  return `${label} ${lat} ${lng}`;
}
