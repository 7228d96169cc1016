import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import type { EntryFilter } from './EntryFilters';

const NEXT_SCREENS = {
  all: 'FindRide',
  payment: 'FindRide',
  refund: undefined,
  earning: 'OfferRide',
  payout: 'OfferRide',
} as const;

export function NoEntries({ filter }: { filter: EntryFilter }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'empty' });
  const navigation = useAppNavigation();
  const nextScreen = NEXT_SCREENS[filter];

  return (
    <EmptyState
      icon="receipt-outline"
      title={t(`${filter}.title`)}
      message={t(`${filter}.message`)}
      action={
        nextScreen && {
          label: t(`actions.${nextScreen}`),
          variant: 'secondary',
          onPress: () => navigation.navigate(nextScreen),
        }
      }
    />
  );
}
