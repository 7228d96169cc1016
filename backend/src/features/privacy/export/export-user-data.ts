import type { DataContext } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { exportAccount, exportMoney } from './account';
import { exportCommunication, exportRatings, exportSafety } from './interactions';
import { exportTravel } from './travel';

/** Each section names its columns, so a new column is never exported by accident. */
export async function exportUserData(context: DataContext, user: Row.User) {
  return {
    exportedAt: context.clock.now().toISOString(),
    account: await exportAccount(context, user),
    travel: await exportTravel(context, user.id),
    money: await exportMoney(context, user.id),
    ratings: await exportRatings(context, user.id),
    communication: await exportCommunication(context, user.id),
    safety: await exportSafety(context, user.id),
  };
}
