import { RADIUS, type Tone } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Columns,
  IconBadge,
  Row,
  Stack,
  Text,
  useTheme,
  type IconName,
} from '../../../design-system';
import { STATUS_TONES } from '../status-tones';
import type { Checklist, ChecklistStep } from './checklist';

const STAGE_BADGES: Record<Checklist['stage'], { icon: IconName; tone: Tone }> = {
  start: { icon: 'shield-checkmark-outline', tone: 'accent' },
  identityInReview: { icon: 'time-outline', tone: 'warning' },
  identityApproved: { icon: 'shield-checkmark', tone: 'success' },
  inReview: { icon: 'time-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  driver: { icon: 'shield-checkmark', tone: 'success' },
};

export function ChecklistSummary({ stage, steps }: Checklist) {
  const { t } = useTranslation('verification');
  return (
    <Card gap="lg">
      <Columns gap="md" align="flex-start">
        <IconBadge {...STAGE_BADGES[stage]} size={48} />
        <Stack flex gap="xxs" aria-live="polite">
          <Text role="heading" variant="figure">
            {t(`stages.${stage}.title`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`stages.${stage}.message`)}
          </Text>
        </Stack>
      </Columns>
      <StepProgress steps={steps} />
    </Card>
  );
}

/** One segment for each step, in the colour of its status. */
function StepProgress({ steps }: { steps: ChecklistStep[] }) {
  const { t } = useTranslation('verification');
  const { colors } = useTheme();
  const approvedCount = steps.filter(({ status }) => status === 'approved').length;

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('progress', { approved: approvedCount, total: steps.length })}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={approvedCount}
      gap="xs"
      align="flex-start"
    >
      {steps.map(({ type, status }) => {
        const tone = status === 'none' ? null : STATUS_TONES[status];
        return (
          <Stack key={type} flex gap="xs">
            <View style={[styles.segment, { backgroundColor: colors[tone ?? 'selected'] }]} />
            <Text
              variant="small"
              color={tone ?? 'muted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`documents.${type}.shortTitle`)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { height: 6, borderRadius: RADIUS.round } });
