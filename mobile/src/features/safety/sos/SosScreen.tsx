import { getSosState } from '@ekraah/core/safety';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  confirmAction,
  Screen,
  Stack,
  StatusHeader,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation';
import { showToast } from '../../../services';
import { useLatestSos, useMarkSafe } from '../queries';
import { ActiveSos } from './ActiveSos';
import { callEmergencyNumber } from './emergency-actions';
import { useSosPress, type SosPress } from './use-sos-press';

export function SosScreen({ navigation }: ScreenProps<'Sos'>) {
  const { t } = useTranslation(['safety', 'common']);
  const { press, setPress } = useSosPress();
  const event = useLatestSos();
  const markSafe = useMarkSafe();
  const state = event && getSosState(event);
  const undeliveredPress = press?.status === 'delivered' ? null : press;
  // An incident on another ride says nothing about who has been told of this press.
  const isOtherRide = undeliveredPress !== null && undeliveredPress.rideId !== event?.rideId;
  const activeEvent = state === 'active' && !isOtherRide ? event : null;

  async function confirmSafe(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('safe.confirmTitle'),
      message: t(activeEvent ? 'safe.confirmMessage' : 'safe.cancelMessage'),
      confirmLabel: t('safe.confirm'),
      cancelLabel: t('safe.keepActive'),
    });
    if (!isConfirmed) return;
    if (undeliveredPress) setPress(null);
    if (activeEvent) {
      markSafe.mutate({ params: { id: activeEvent.id } });
    } else {
      showToast(t('safe.cancelled'), { kind: 'info' });
      navigation.goBack();
    }
  }

  if (activeEvent ?? undeliveredPress) {
    return (
      <ActiveSos
        phase={undeliveredPress && !activeEvent ? getPressPhase(undeliveredPress) : 'sent'}
        event={activeEvent}
        vehicle={press?.vehicle}
        isMarkingSafe={markSafe.isPending}
        onSafe={() => void confirmSafe()}
      />
    );
  }

  const outcome = state === 'safe' ? 'safe' : 'closed';
  const footer = (
    <ActionBar>
      <Button flex variant="danger" label={t('sos.call')} onPress={callEmergencyNumber} />
      <Button flex label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    </ActionBar>
  );
  return (
    <Screen footer={footer}>
      <Stack flex justify="center" paddingX="lg">
        <StatusHeader
          icon="shield-checkmark"
          tone="success"
          title={t(`${outcome}.title`)}
          message={t(`${outcome}.message`)}
        />
      </Stack>
    </Screen>
  );
}

function getPressPhase({ status, hasFallenBack }: SosPress) {
  if (status === 'refused') return 'refused';
  return hasFallenBack ? 'queued' : 'sending';
}
