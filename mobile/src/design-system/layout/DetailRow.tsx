import type { ColorRole } from '@ekraah/core/tokens';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsSingleColumn } from '../theme/font-scale';

/** A shorter value, such as an amount, stays on one line while its label wraps. */
const MAX_VALUE_WIDTH = '66%';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A line of a fare or a receipt. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps) {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Row accessible wrap={isSingleColumn} gap="md" justify="space-between" style={{ rowGap: 0 }}>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'section' : 'control'}
        color={valueColor}
        align="right"
        style={{ flexGrow: 1, flexShrink: 0, maxWidth: isSingleColumn ? '100%' : MAX_VALUE_WIDTH }}
      >
        {value}
      </Text>
    </Row>
  );
}
