import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../controls/Button';
import { Card } from '../primitives/Card';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import { dismissConfirmation, type ConfirmRequest } from './confirm-action';

export function ConfirmDialog({ request }: { request: ConfirmRequest }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', dismissConfirmation);
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={request.title}
      entering={FadeIn.duration(140)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card padding="xl" gap="xl" style={styles.dialog}>
          <Stack gap="sm">
            <Text role="heading" variant="figure">
              {request.title}
            </Text>
            <Text color="muted">{request.message}</Text>
          </Stack>
          <Stack gap="sm">
            <Button
              variant={request.isDestructive ? 'destructive' : 'primary'}
              label={request.confirmLabel}
              onPress={() => request.sendAnswer(true)}
            />
            <Button
              variant="secondary"
              label={request.cancelLabel ?? t('actions.notNow')}
              onPress={dismissConfirmation}
            />
          </Stack>
        </Card>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
  dialog: { width: '100%', maxWidth: 380, borderRadius: RADIUS.sheet },
});
