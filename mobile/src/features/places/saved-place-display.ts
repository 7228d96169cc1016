import type { SavedPlace, SavedPlaceKind } from '@ekraah/core/api/saved-places';
import type { IconName } from '../../design-system';
import { i18n } from '../../i18n';

export const SAVED_PLACE_ICONS: Record<SavedPlaceKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'bookmark-outline',
};

export function getSavedPlaceName({ kind, name }: SavedPlace): string {
  return name ?? i18n.t(`places:saved.kinds.${kind}`);
}
