import type { PlaceKind } from '@ekraah/core/api/places';
import type { NamedPoint } from '@ekraah/core/geometry';

export interface Place extends NamedPoint {
  kind: PlaceKind;
  hindiLabel?: string;
  /** Old names, other spellings and names in other scripts. */
  aliases: string[];
  /** The city, or the district and state. An imported place takes it from its surroundings. */
  area?: string;
  population?: number;
  /** False on a flyover, in a tunnel or on an expressway's carriageway. */
  canStop: boolean;
  /** The label of the town that offers this place as a boarding point. */
  boardingTown?: string;
}
