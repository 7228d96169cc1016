import { GUTTER, RADIUS, SPACE, type Tone } from '@ekraah/core/tokens';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { toastStore, type ToastKind } from '../../services';
import type { IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark" tone="success" />,
  error: (toast) => <ToastCard toast={toast} icon="alert" tone="danger" />,
  info: (toast) => <ToastCard toast={toast} icon="notifications" tone="accent" />,
};

interface ToastHostProps {
  /** False over a modal or a confirmation, which would stay open over the new screen. */
  canNavigate: boolean;
}

/** Shows the current toast. It is kept in a store so that it outlives a modal that closes. */
export function ToastHost({ canNavigate }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);
  const handlePress = useEffectEvent(() => {
    Toast.hide();
    if (canNavigate) toast?.onPress?.();
  });

  useEffect(() => {
    if (!toast) return;
    Toast.show({
      type: toast.kind,
      text1: toast.message,
      text2: toast.detail,
      onHide: () => toastStore.setState({ toast: null }),
      onPress: () => handlePress(),
    });
  }, [toast]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACE.sm} />;
}

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  tone: Tone;
}

function ToastCard({ toast, icon, tone }: ToastCardProps) {
  const { colors } = useTheme();
  if (!toast.isVisible) return null;

  return (
    <Touchable
      role="alert"
      onPress={toast.onPress}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.track }]}
    >
      <IconBadge icon={icon} tone={tone} size={32} />
      <Stack flex gap="none">
        <Text variant="control">{toast.text1}</Text>
        {toast.text2 ? (
          <Text variant="caption" color="muted" numberOfLines={4}>
            {toast.text2}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: GUTTER,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
