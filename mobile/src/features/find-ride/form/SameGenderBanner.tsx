import { needsIdToBook, SAME_GENDER_SEAT_LIMIT } from '@ekraah/core/matching';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useCurrentUser } from '../../../services';

/** The preference excludes rides from every search, so the form shows it like a filter. */
export function SameGenderBanner({ seatCount }: { seatCount: number }) {
  const { t } = useTranslation(['findRide', 'errors']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (!user.preferences.sameGenderOnly) return null;

  const action = {
    label: t('sameGender.change'),
    onPress: () => navigation.navigate('EditPreferences'),
  };
  if (seatCount > SAME_GENDER_SEAT_LIMIT) {
    return <Banner tone="warning" message={t('errors:same_gender_one_seat')} action={action} />;
  }
  const message = t(needsIdToBook(user) ? 'sameGender.needsId' : 'sameGender.active');
  return <Banner icon="people" message={message} action={action} />;
}
