import type { NamedPoint } from '@ekraah/core/geometry';

export type FindRideParams = {
  FindRide:
    | { from?: NamedPoint; to?: NamedPoint; at?: string; toleranceMin?: number; seats?: number }
    | undefined;
};
