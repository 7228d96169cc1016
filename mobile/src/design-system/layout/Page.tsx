import { GUTTER, SPACE } from '@ekraah/core/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../primitives/Stack';
import { OfflineBanner } from '../states/OfflineBanner';
import { useTheme } from '../theme/ThemeProvider';
import { useRefreshControl } from './use-refresh-control';

/** Keeps a focused field's error message above the keyboard too. */
const FIELD_CLEARANCE = 48;

export interface PageContentProps extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard. Usually an `ActionBar`. */
  footer?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Pass false for content that scrolls itself or fills the screen. It then has no gutters. */
  isScrollable?: boolean;
}

interface BodyProps extends PageContentProps {
  bottomInset: number;
}

export function Page({ header, isScrollable = true, ...body }: BodyProps & { header: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      {header}
      <OfflineBanner />
      {isScrollable ? <ScrollingBody {...body} /> : <FixedBody {...body} />}
    </View>
  );
}

/** A page outside the navigator, for a single message. */
export function CenteredPage({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.page }]}>
      <ScrollView contentContainerStyle={styles.centered}>{children}</ScrollView>
    </SafeAreaView>
  );
}

function ScrollingBody({ footer, onRefresh, bottomInset, children }: BodyProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACE.xxl + (footer ? 0 : bottomInset);

  return (
    <>
      <KeyboardAwareScrollView
        style={styles.fill}
        contentContainerStyle={styles.grow}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <Stack style={[styles.content, { paddingBottom }]}>{children}</Stack>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, bottomInset, children }: BodyProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
});
