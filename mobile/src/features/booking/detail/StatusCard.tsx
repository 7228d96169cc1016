import type { Booking, PublicProfile } from '@ekraah/core/entities';
import { SPACE } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../design-system';
import { formatPersonName, formatTimeLeft } from '../../../i18n';
import { useNow } from '../../../services';
import { SeatHoldCard } from '../SeatHoldCard';

/** The main fact of the booking's status: a countdown, the boarding code or the decline reason. */
export function StatusCard({ booking, driver }: { booking: Booking; driver?: PublicProfile }) {
  const { t } = useTranslation('booking');
  const now = useNow();
  const { status, expiresAt, boardingCode, declineReason } = booking;
  const name = driver ? formatPersonName(driver) : t('unnamedDriver');

  if (status === 'created' && expiresAt !== null) {
    return <SeatHoldCard seatNos={booking.seatNos} expiresAt={expiresAt} />;
  }
  if (status === 'requested' && expiresAt !== null) {
    return (
      <LabelledCard label={t('request.label', { name })} hint={t('request.hint', { name })}>
        <Text role="timer" variant="title" color="warning" align="center">
          {formatTimeLeft(expiresAt, now)}
        </Text>
      </LabelledCard>
    );
  }
  if (status === 'confirmed' && boardingCode !== undefined) {
    return (
      <LabelledCard label={t('code.label')} hint={t('code.hint', { name })}>
        <Text variant="hero" color="accent" align="center" style={{ letterSpacing: SPACE.sm }}>
          {boardingCode}
        </Text>
      </LabelledCard>
    );
  }
  if (declineReason !== null) {
    return (
      <LabelledCard label={t('declineReason', { name })}>
        <Text variant="lead" align="center">
          {declineReason}
        </Text>
      </LabelledCard>
    );
  }
  return null;
}

function LabelledCard({
  label,
  hint,
  children,
}: PropsWithChildren<{ label: string; hint?: string }>) {
  return (
    <Card gap="sm" accessibilityLabel={label}>
      <Text variant="label" color="muted" align="center">
        {label}
      </Text>
      {children}
      {hint ? (
        <Text variant="caption" color="muted" align="center">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}
