import type { PublicProfile } from '@ekraah/core/entities';
import { MIN_TOUCH_SIZE } from '@ekraah/core/tokens';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, PersonRow, Touchable } from '../../../design-system';
import { PersonSheet } from './PersonSheet';

type PersonLinkProps = ComponentProps<typeof PersonRow> & { person: PublicProfile };

/** A `PersonRow` that opens the person's public profile. */
export function PersonLink(row: PersonLinkProps) {
  const { t } = useTranslation('ratings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPurged = row.person.name === '';
  if (isPurged) return <PersonRow {...row} isRatingHidden />;

  return (
    <View>
      <Touchable
        accessibilityHint={t('person.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
      >
        <PersonRow trailing={<Icon name="chevron-forward" size={17} color="muted" />} {...row} />
      </Touchable>
      {isSheetOpen && <PersonSheet person={row.person} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
