import { SPACE, type ColorRole } from '@ekraah/core/tokens';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text on the right. */
  caption?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between" style={{ marginTop: SPACE.xs, rowGap: 0 }}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </Row>
  );
}

/** A small heading in capitals, above a group of cards. */
export function SectionLabel({ title, color = 'muted' }: { title: string; color?: ColorRole }) {
  return (
    <Text role="heading" variant="label" color={color}>
      {title}
    </Text>
  );
}
