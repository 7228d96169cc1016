import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text, useTheme } from '../../design-system';

const STEPS = ['details', 'phone', 'contact', 'preferences'] as const;

/** The numbered steps joined by a line, above the current step's heading. */
export function StepHeader({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(step);

  return (
    <Stack gap="xl">
      <Row
        accessible
        role="progressbar"
        aria-label={t('progress', { current: currentIndex + 1, total: STEPS.length })}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={currentIndex}
      >
        {STEPS.map((name, index) => {
          const fillStyle = {
            backgroundColor: index <= currentIndex ? colors.primary : colors.raised,
          };
          return (
            <Fragment key={name}>
              {index > 0 && <View style={[styles.line, fillStyle]} />}
              <Stack align="center" justify="center" style={[styles.marker, fillStyle]}>
                {index < currentIndex ? (
                  <Icon name="checkmark" size={17} color="onFill" />
                ) : (
                  <Text
                    variant="control"
                    color={index === currentIndex ? 'onFill' : 'muted'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </Stack>
            </Fragment>
          );
        })}
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t(`steps.${step}.heading`)}
        </Text>
        <Text color="muted">{t(`steps.${step}.message`)}</Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  marker: { width: SPACE.xxxl, height: SPACE.xxxl, borderRadius: RADIUS.round },
  line: { flex: 1, height: SPACE.xxs, borderRadius: RADIUS.round },
});
