import type { ComponentProps } from 'react';
import { Icon } from './Icon';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'sos' | 'quiet';
  icon?: string;
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isBusy = false,
  disabled,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      {...props}
    >
      {icon && !isBusy && <Icon icon={icon} />}
      {children}
    </button>
  );
}
