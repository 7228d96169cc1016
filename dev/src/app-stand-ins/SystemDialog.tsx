import { MIN_TOUCH_SIZE, PALETTES, RADIUS, SPACE, TYPE } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

const { colors } = PALETTES.dark;

interface SystemDialogProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** Stands in for a screen that the operating system or Google would show over the app. */
export function SystemDialog({ title, subtitle, onClose, children }: SystemDialogProps) {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <Text style={dialogTextStyles.caption}>{subtitle}</Text>
          </View>
          <ScrollView>{children}</ScrollView>
          <Pressable
            role="button"
            onPress={onClose}
            style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
          >
            <Text style={dialogTextStyles.strong}>Close</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

// The app has loaded these families, each of which has one weight.
export const dialogTextStyles = StyleSheet.create({
  strong: { ...TYPE.body, fontFamily: 'Inter_600SemiBold', color: colors.text },
  body: { ...TYPE.body, fontFamily: 'Inter_400Regular', color: colors.text },
  caption: { ...TYPE.caption, fontFamily: 'Inter_400Regular', color: colors.muted },
});

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACE.lg, backgroundColor: colors.scrim },
  card: {
    maxHeight: '90%',
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
  header: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingHorizontal: SPACE.sm },
  title: { ...TYPE.figure, fontFamily: 'Inter_700Bold', fontWeight: 400, color: colors.text },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  pressedButton: { backgroundColor: colors.selected },
});
