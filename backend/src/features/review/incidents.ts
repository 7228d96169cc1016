import type { SosIncident } from '@ekraah/core/api/safety';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { announceSosChange, closeSosIncident, getSosIncident, takeSosIncident } from '../safety';
import { recordAuditEntry } from './audit-log';

export async function takeIncident(
  context: Context,
  reviewer: Row.User,
  id: string,
): Promise<SosIncident> {
  await changeIncident(context, reviewer, 'taken', (transaction) =>
    takeSosIncident(transaction, reviewer, id),
  );
  return getSosIncident(context, reviewer, id);
}

export async function closeIncident(
  context: Context,
  reviewer: Row.User,
  id: string,
  note: string,
): Promise<SosIncident> {
  await changeIncident(context, reviewer, 'closed', (transaction) =>
    closeSosIncident(transaction, reviewer, id, note),
  );
  return getSosIncident(context, reviewer, id);
}

/** Audits and announces a change, unless `applyChange` returns null because there was none. */
async function changeIncident(
  context: Context,
  reviewer: Row.User,
  change: 'taken' | 'closed',
  applyChange: (transaction: Transaction) => Promise<Row.SosEvent | null>,
): Promise<void> {
  const incident = await runTransaction(context, async (transaction) => {
    const event = await applyChange(transaction);
    if (!event) return null;
    await recordAuditEntry(transaction, reviewer, {
      action: `sos_${change}`,
      userId: event.userId,
      incidentId: event.id,
    });
    return event;
  });
  if (incident) await announceSosChange(context, incident, change);
}
