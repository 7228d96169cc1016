import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

export interface LinkRowProps {
  to: string;
  leading: ReactNode;
  title: string;
  caption: string;
  trailing?: ReactNode;
}

export function LinkRow({ to, leading, title, caption, trailing }: LinkRowProps) {
  return (
    <NavLink className="link-row row" to={to}>
      {leading}
      <span className="row-text">
        <strong>{title}</strong>
        <span className="caption">{caption}</span>
      </span>
      <span className="link-row-trailing">{trailing}</span>
    </NavLink>
  );
}
