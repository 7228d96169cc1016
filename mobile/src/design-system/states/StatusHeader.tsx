import type { Tone } from '@ekraah/core/tokens';
import type { IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface StatusHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  size?: 'large' | 'small';
}

/** A centred outcome, such as the green tick over "Your seat is booked". */
export function StatusHeader({ icon, tone, title, message, size = 'large' }: StatusHeaderProps) {
  return (
    <Stack align="center" aria-live="polite">
      <IconBadge icon={icon} tone={tone} size={size === 'large' ? 88 : 68} />
      <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant={size === 'large' ? 'title' : 'section'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}
