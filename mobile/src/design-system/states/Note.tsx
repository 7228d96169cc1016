import type { ColorRole } from '@ekraah/core/tokens';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface NoteProps {
  message: string;
  icon?: IconName;
  color?: ColorRole;
}

/** A line of small print with an icon. */
export function Note({ message, icon = 'information-circle-outline', color = 'muted' }: NoteProps) {
  return (
    <Row>
      <Icon name={icon} size={17} color={color} />
      <Text flex variant="caption" color={color}>
        {message}
      </Text>
    </Row>
  );
}
