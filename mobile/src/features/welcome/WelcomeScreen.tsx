import { SPACE } from '@ekraah/core/tokens';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Logo, Row, Stack, Text, useTheme } from '../../design-system';
import { ApiError, signInWithGoogle, translateError } from '../../services';
import { LanguageSwitch } from './LanguageSwitch';
import { MapArt } from './MapArt';

export function WelcomeScreen() {
  const { t } = useTranslation(['welcome', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const signIn = useMutation({ mutationFn: signInWithGoogle });

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + SPACE.sm }]}
    >
      <MapArt />
      <Stack gap="xxxl" style={styles.content}>
        <Stack gap="lg">
          <Row gap="md">
            <Logo />
            <Text variant="title">{t('common:appName')}</Text>
          </Row>
          <Text role="heading" variant="hero">
            {t('headline')}
          </Text>
          <Text variant="lead" color="muted">
            {t('pitch')}
          </Text>
        </Stack>
        <Stack gap="sm">
          {signIn.error && (
            <Banner
              tone="danger"
              message={
                signIn.error instanceof ApiError ? translateError(signIn.error) : t('signInFailed')
              }
              action={{ label: t('common:actions.retry'), onPress: signIn.mutate }}
            />
          )}
          <Button
            variant="inverse"
            icon="logo-google"
            label={t('continueWithGoogle')}
            isBusy={signIn.isPending}
            onPress={signIn.mutate}
          />
          <LanguageSwitch />
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  // The logo overlaps the faded edge of the map.
  content: { marginTop: -SPACE.huge, paddingHorizontal: SPACE.xxl + SPACE.xs },
});
