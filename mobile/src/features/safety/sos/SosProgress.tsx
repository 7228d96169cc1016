import type { SosEvent } from '@ekraah/core/api/safety';
import { SECOND_MS } from '@ekraah/core/time';
import { RADIUS } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Spinner, Stack, Text, TextButton, useTheme } from '../../../design-system';
import { formatTime, formatTimeAgo } from '../../../i18n';
import { getDevice, useNow } from '../../../services';
import { useContactName } from '../use-contact-name';
import { useLocationPermission } from './use-location-permission';

const STATUS_ICON_SIZE = 28;

interface SosProgressProps {
  event: SosEvent | null;
  /** The first attempt to reach the server has neither succeeded nor timed out. */
  isSending: boolean;
}

/** Who has been reached. A step is done only once the server confirms it. */
export function SosProgress({ event, isSending }: SosProgressProps) {
  const { t } = useTranslation('safety', { keyPrefix: 'progress' });
  const { colors } = useTheme();
  const sms = event?.contactSms;
  const contactName = useContactName(sms);
  const unreached: Step = isSending
    ? { status: 'pending', detail: t('sending') }
    : { status: 'failed', detail: t('notReached') };

  function getContactStep(): Step {
    if (!event) return unreached;
    if (sms?.sentAt)
      return { status: 'done', detail: t('smsSent', { time: formatTime(sms.sentAt) }) };
    if (sms?.status === 'sending') return { status: 'pending', detail: t('smsSending') };
    return { status: 'failed', detail: t('smsFailed') };
  }

  function getSupportStep(): Step {
    if (!event) return unreached;
    if (event.takenAt === null) return { status: 'pending', detail: t('supportWaiting') };
    return { status: 'done', detail: t('supportTaken', { time: formatTime(event.takenAt) }) };
  }

  return (
    <Stack
      gap="lg"
      padding="lg"
      style={{ borderRadius: RADIUS.sheet, backgroundColor: colors.scrim }}
    >
      <Stack gap="lg" aria-live="polite">
        <StepRow title={contactName} {...getContactStep()} />
        <StepRow title={t('support')} {...getSupportStep()} />
      </Stack>
      {event && <LocationRow position={event.position} />}
    </Stack>
  );
}

function LocationRow({ position }: Pick<SosEvent, 'position'>) {
  const { t } = useTranslation('safety', { keyPrefix: 'progress' });
  const now = useNow(SECOND_MS);
  const permission = useLocationPermission();
  const { location, openSettings } = getDevice();
  const step: Step =
    position?.source === 'sender'
      ? { status: 'done', detail: t('locationShared', { age: formatTimeAgo(position.at, now) }) }
      : { status: 'failed', detail: t(position ? 'locationOfCar' : 'locationUnknown') };

  return (
    <StepRow title={t('location')} {...step}>
      {permission && (permission !== 'granted' || step.status === 'failed') && (
        <TextButton
          color="onFill"
          icon="locate"
          label={t('turnOnLocation')}
          onPress={() => (permission === 'blocked' ? openSettings() : location.requestPermission())}
        />
      )}
    </StepRow>
  );
}

interface Step {
  status: 'pending' | 'done' | 'failed';
  detail: string;
}

function StepRow({ title, status, detail, children }: PropsWithChildren<Step & { title: string }>) {
  return (
    <Row gap="md">
      <Stack aria-hidden align="center" style={{ width: STATUS_ICON_SIZE }}>
        {status === 'pending' ? (
          <Spinner color="onFill" />
        ) : (
          <Icon
            name={status === 'done' ? 'checkmark-circle' : 'alert-circle-outline'}
            size={STATUS_ICON_SIZE}
            color="onFill"
          />
        )}
      </Stack>
      <Stack accessible flex gap="none">
        <Text variant="button" color="onFill">
          {title}
        </Text>
        <Text variant="caption" color="onFill">
          {detail}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}
