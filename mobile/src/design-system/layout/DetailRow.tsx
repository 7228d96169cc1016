import type { ColorRole } from '@ekraah/core/tokens';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A line of a fare or a receipt. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps) {
  return (
    <Row accessible gap="md" justify="space-between">
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'section' : 'control'} color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  );
}
