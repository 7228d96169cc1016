import type { LatLng, NamedPoint } from '@ekraah/core/geometry';
import type { Transaction } from '../../../lib/context';
import type { Row } from '../../../lib/database';

/** The parameter of each step of a purge. */
export interface PurgeScope extends Transaction {
  userIds: string[];
  /** A Prisma filter that matches each of `userIds`. */
  anyUser: { in: string[] };
  /** The accounts as they were before the purge. */
  users: Row.User[];
  findPublicPoint: (point: LatLng) => NamedPoint;
}
