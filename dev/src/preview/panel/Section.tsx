import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** The failure of the section's last action. */
  error?: Error | null;
  children: ReactNode;
}

export function Section({ title, error, children }: SectionProps) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.message}. See the terminal that runs the backend.</p>}
    </section>
  );
}
