import type { Tone } from '@ekraah/core/tokens';
import { Icon } from './Icon';

export interface IconBadgeProps {
  icon: string;
  tone: Tone;
}

export function IconBadge({ icon, tone }: IconBadgeProps) {
  return (
    <span className="badge" data-tone={tone}>
      <Icon icon={icon} />
    </span>
  );
}
