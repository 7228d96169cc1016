import type { LatLng, NamedPoint } from '@ekraah/core/geometry';
import type { Transaction } from '../../../lib/context';
import type { Row } from '../../../lib/database';

/** The parameter of each step of a purge. */
export interface PurgeScope extends Transaction {
  userId: string;
  /** The account as it was before the purge. */
  user: Row.User;
  findPublicPoint: (point: LatLng) => NamedPoint;
}
