import type { NamedPoint } from '@ekraah/core/geometry';

export type RideDetailParams = {
  RideDetail: { rideId: string; from?: NamedPoint; to?: NamedPoint; seats?: number };
};
