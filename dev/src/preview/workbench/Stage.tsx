import type { ReactNode } from 'react';
import { devEndpoints } from '../../api/endpoints';
import { useIsDevMutationPending } from '../panel/queries';

/** Holds the phones, and blocks their input while the seeder moves the backend's clock. */
export function Stage({ gap, children }: { gap: number; children: ReactNode }) {
  const isSeeding = useIsDevMutationPending(devEndpoints.addSampleData);
  return (
    <main className="stage" style={{ gap }} inert={isSeeding}>
      {children}
      {isSeeding && (
        <div className="stage-overlay">
          <strong>Adding sample data…</strong>
          The app reloads when the rides and trips are ready.
          <progress />
        </div>
      )}
    </main>
  );
}
