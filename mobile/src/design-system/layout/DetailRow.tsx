import type { ColorRole } from '@ekraah/core/tokens';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsSingleColumn } from '../theme/font-scale';

/** Keeps a short label on one line beside a long value. */
const MIN_LABEL_WIDTH = '30%';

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
      <Text
        variant={isTotal ? 'strong' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={{ minWidth: MIN_LABEL_WIDTH }}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'section' : 'control'}
        color={valueColor}
        align="right"
        style={{ flexGrow: 1 }}
      >
        {value}
      </Text>
    </Row>
  );
}
