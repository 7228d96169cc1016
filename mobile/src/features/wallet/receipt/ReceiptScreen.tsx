import type { Receipt } from '@ekraah/core/api/wallet';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  Divider,
  IconBadge,
  QueryState,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from '../../../design-system';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { getDevice } from '../../../services';
import { formatEntryAmount, formatEntryKind, getEntryStyle } from '../entry-display';
import { useReceipt } from '../queries';
import { formatReceiptText, listReceiptSections } from './receipt-text';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('wallet');
  const receiptQuery = useReceipt(route.params.entryId);

  return (
    <Screen
      title={t('receipt.title')}
      footer={receiptQuery.data && <ReceiptActions receipt={receiptQuery.data} />}
    >
      <QueryState query={receiptQuery}>
        {(receipt) => <ReceiptDetails receipt={receipt} />}
      </QueryState>
    </Screen>
  );
}

function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { icon, tone } = getEntryStyle(receipt);
  return (
    <>
      <Stack align="center" gap="xs" paddingY="sm">
        <IconBadge icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="display">
          {formatEntryAmount(receipt)}
        </Text>
        <Text color="muted" align="center">
          {formatEntryKind(receipt)}
        </Text>
      </Stack>
      {listReceiptSections(receipt).map(({ title, lines }) => (
        <Card key={title} gap="sm">
          <SectionLabel title={title} />
          {lines.map((line) => (
            <Fragment key={line.label}>
              {line.isTotal && <Divider />}
              <DetailRow {...line} />
            </Fragment>
          ))}
        </Card>
      ))}
    </>
  );
}

function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('wallet', { keyPrefix: 'receipt' });
  const navigation = useAppNavigation();
  const { kind, bookingId, rideId } = receipt;

  return (
    <ActionBar>
      {bookingId !== undefined && rideId !== undefined && (
        <Button
          flex
          variant="secondary"
          label={t('viewTrip')}
          onPress={() => {
            if (kind === 'earning') navigation.navigate('ManageRide', { rideId });
            else navigation.navigate('BookingDetail', { bookingId });
          }}
        />
      )}
      <Button
        flex
        icon="share-social-outline"
        label={t('share')}
        onPress={() => getDevice().shareText(formatReceiptText(receipt))}
      />
    </ActionBar>
  );
}
