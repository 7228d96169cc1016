import type { AppFeature } from '../../navigation';
import { AddCommuteScreen } from './form/AddCommuteScreen';
import { EditCommuteScreen } from './form/EditCommuteScreen';
import { CommutesScreen } from './list/CommutesScreen';

export { CommuteInvitation } from './CommuteInvitation';
export { formatCommuteTitle } from './next/commute-title';
export { NextCommuteCard } from './next/NextCommuteCard';
export { useAddRideAlert, useNextCommute, useRemoveRideAlert, useRideAlerts } from './queries';

export const commutesFeature: AppFeature = {
  screens: {
    Commutes: CommutesScreen,
    AddCommute: AddCommuteScreen,
    EditCommute: EditCommuteScreen,
  },
};
