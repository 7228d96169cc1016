import { describeStep } from '@ekraah/core/directions';
import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Spinner, Stack, Text, useTheme } from '../../../../design-system';
import { formatDistance } from '../../../../i18n';
import { useIsOnline, usePersistentState, useSettings } from '../../../../services';
import { ManeuverArrow } from './ManeuverArrow';
import type { Guidance } from './use-guidance';
import { useVoiceGuidance } from './use-voice-guidance';

/** The banner shares the screen with the map, SOS and the stops. */
const MAX_FONT_SCALE = 1.3;
const MIN_SHOWN_KM = 0.02;

export function GuidanceBanner({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'guidance' });
  const { colors } = useTheme();
  const [isMuted, updateIsMuted] = usePersistentState('guidance-muted', false);
  useVoiceGuidance(guidance.upcomingStep, isMuted);

  return (
    <Row
      role="group"
      aria-label={t('label')}
      gap="xs"
      style={[styles.banner, { backgroundColor: colors.primary }]}
    >
      <Instruction guidance={guidance} />
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        color="onFill"
        label={t(isMuted ? 'unmute' : 'mute')}
        onPress={() => updateIsMuted((wasMuted) => !wasMuted)}
      />
    </Row>
  );
}

function Instruction({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'guidance' });
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const { upcomingStep, isApproximate, hasLeftRoute } = guidance;

  if (!upcomingStep) {
    const pendingKey = hasLeftRoute ? 'rerouting' : 'loading';
    return (
      <Row flex gap="md" paddingX="xs">
        {isOnline ? <Spinner color="onFill" /> : <Icon name="cloud-offline" color="onFill" />}
        <Text variant="strong" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(isOnline ? pendingKey : 'offline')}
        </Text>
      </Row>
    );
  }

  const { step, distanceKm } = upcomingStep;
  const hasDistance = distanceKm >= MIN_SHOWN_KM;
  return (
    <Row flex accessible gap="md">
      <ManeuverArrow maneuver={step.maneuver} />
      <Stack flex gap="none">
        {hasDistance && (
          <Text variant="title" color="onFill">
            {formatDistance(distanceKm)}
          </Text>
        )}
        <Text
          variant={hasDistance ? 'strong' : 'section'}
          color="onFill"
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {describeStep(step, language)}
        </Text>
        {isApproximate && (
          <Text variant="small" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('approximate')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 78,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
});
