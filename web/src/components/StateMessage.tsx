import type { ReactNode } from 'react';
import { IconBadge, type IconBadgeProps } from './IconBadge';

export interface StateMessageProps extends IconBadgeProps {
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  return (
    <div className="state-message" role="status">
      <IconBadge icon={icon} tone={tone} />
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}
