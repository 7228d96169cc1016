import type { Tone } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span className="pill" data-tone={tone}>
      {children}
    </span>
  );
}
