import type { SosIncident } from '@ekraah/core/api/safety';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { announceSosChange, closeSosIncident, getSosIncident, takeSosIncident } from '../safety';
import { recordAuditEntry } from './audit-log';

export function takeIncident(
  context: Context,
  reviewer: Row.User,
  id: string,
): Promise<SosIncident> {
  return changeIncident(context, reviewer, 'taken', (transaction) =>
    takeSosIncident(transaction, reviewer, id),
  );
}

export function closeIncident(
  context: Context,
  reviewer: Row.User,
  id: string,
  note: string,
): Promise<SosIncident> {
  return changeIncident(context, reviewer, 'closed', (transaction) =>
    closeSosIncident(transaction, reviewer, id, note),
  );
}

async function changeIncident(
  context: Context,
  reviewer: Row.User,
  change: 'taken' | 'closed',
  applyChange: (transaction: Transaction) => Promise<Row.SosEvent>,
): Promise<SosIncident> {
  const incident = await runTransaction(context, async (transaction) => {
    const event = await applyChange(transaction);
    await recordAuditEntry(transaction, reviewer, {
      action: `sos_${change}`,
      userId: event.userId,
      incidentId: event.id,
    });
    return event;
  });
  await announceSosChange(context, incident, change);
  return getSosIncident(context, reviewer, incident.id);
}
