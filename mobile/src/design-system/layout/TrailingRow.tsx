import { SPACE } from '@ekraah/core/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../primitives/Stack';
import { useFontScale } from '../theme/font-scale';
import { memoizeStyle } from '../theme/memoize-style';

/** At the default text size. It fits a long word. */
const MIN_TEXT_WIDTH = 92;

interface TrailingRowProps extends PropsWithChildren {
  trailing: ReactNode;
  /** Takes the free space of a row. */
  flex?: boolean;
}

/** Text followed by a pill, a figure or a control, which moves below text that it would squeeze. */
export function TrailingRow({ trailing, flex, children }: TrailingRowProps) {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <Row wrap flex={flex} style={{ rowGap: SPACE.xs }}>
      <View style={getTextStyle(flexBasis)}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const getTextStyle = memoizeStyle((flexBasis: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis,
}));

const styles = StyleSheet.create({ trailing: { maxWidth: '100%' } });
