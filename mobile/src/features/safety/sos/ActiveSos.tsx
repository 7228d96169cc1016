import type { SosEvent } from '@ekraah/core/api/safety';
import { GUTTER, RADIUS, SPACE } from '@ekraah/core/tokens';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Columns,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  useTheme,
  type IconName,
} from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useCurrentUser, useIsOnline } from '../../../services';
import { callEmergencyNumber, composeEmergencySms } from './emergency-actions';
import { SosProgress } from './SosProgress';
import type { SosTrip } from './use-sos-press';

/** On a shorter screen, the icon would push who has been told out of view. */
const MIN_HEIGHT_FOR_ICON = 720;

const PHASE_ICONS = {
  sending: 'radio',
  sent: 'radio',
  queued: 'cloud-offline',
  refused: 'alert',
} satisfies Record<string, IconName>;

interface ActiveSosProps {
  phase: keyof typeof PHASE_ICONS;
  /** Null until the server has the SOS. */
  event: SosEvent | null;
  vehicle: SosTrip['vehicle'] | undefined;
  isMarkingSafe: boolean;
  onSafe: () => void;
}

export function ActiveSos({ phase, event, vehicle, isMarkingSafe, onSafe }: ActiveSosProps) {
  const { t } = useTranslation(['safety', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const showsIcon = height >= MIN_HEIGHT_FOR_ICON * fontScale;
  const pageStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.sos,
  };

  return (
    <Stack flex gap="none" style={pageStyle}>
      <StatusBar style="light" />
      <Row padding="xs">
        <IconButton
          icon="chevron-back"
          color="onFill"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm" align="center" aria-live="assertive">
          {showsIcon && (
            <View style={[styles.ring, { borderColor: colors.onFillFaint }]}>
              <View style={[styles.disc, { backgroundColor: colors.onFill }]}>
                <Icon name={PHASE_ICONS[phase]} size={36} color="sos" />
              </View>
            </View>
          )}
          <Text role="heading" variant="display" color="onFill" align="center">
            {t(`sos.${phase}.title`)}
          </Text>
          <Text variant="lead" color="onFill" align="center">
            {event && !isOnline ? t('sos.sentOffline') : t(`sos.${phase}.message`)}
          </Text>
        </Stack>
        <SosProgress event={event} isSending={phase === 'sending'} />
      </ScrollView>
      <Stack gap="sm" paddingX="lg" paddingY="md">
        <Button variant="onSos" icon="call" label={t('sos.call')} onPress={callEmergencyNumber} />
        <Columns>
          {(event?.contactSms?.status !== 'sent' || !isOnline) && (
            <Button
              flex
              variant="onSosSecondary"
              label={t('sos.sendSms')}
              onPress={() => composeEmergencySms(user, vehicle)}
            />
          )}
          <Button
            flex
            variant="onSosSecondary"
            label={t('safe.button')}
            isBusy={isMarkingSafe}
            onPress={onSafe}
          />
        </Columns>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl, paddingHorizontal: GUTTER },
  ring: { marginBottom: SPACE.xs, padding: SPACE.sm, borderWidth: 2, borderRadius: RADIUS.round },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
