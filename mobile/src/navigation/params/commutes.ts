import type { Commute } from '@ekraah/core/api/commutes';

export type CommutesParams = {
  Commutes: undefined;
  AddCommute: undefined;
  EditCommute: { commute: Commute };
};
