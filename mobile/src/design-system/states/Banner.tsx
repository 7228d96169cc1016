import { RADIUS, type Tone } from '@ekraah/core/tokens';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextButtonProps;
}

/** A tinted message that the user should not miss. */
export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone] ?? 'information-circle',
  action,
}: BannerProps) {
  const { tints } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      padding="md"
      style={{ borderRadius: RADIUS.control, backgroundColor: tints[tone] }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Stack flex gap="xxs">
        {title ? <Text variant="control">{title}</Text> : null}
        <Text variant="caption" color="neutral">
          {message}
        </Text>
        {action && (
          <Row>
            <TextButton color={tone} {...action} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}
