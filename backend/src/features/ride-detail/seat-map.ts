import type { Seat } from '@ekraah/core/api/ride-detail';
import type { PublicProfile } from '@ekraah/core/entities';
import { listConflictingClaims, listSeatNos, type ClaimRange } from '@ekraah/core/matching';
import type { Occupancy } from '../quotes';

const graphemeSegmenter = new Intl.Segmenter();

/**
 * The state of each seat over `range`. A rider who is not yet confirmed stays anonymous. With seat
 * reuse only the driver gets initials, because varying `range` would reveal each rider's pickup.
 */
export function buildSeatMap(
  ride: Occupancy & { seatsOffered: number; reuseSeats: boolean },
  range: ClaimRange,
  membersById: ReadonlyMap<string, PublicProfile>,
  viewerId: string,
): Seat[] {
  const showsInitials = !ride.reuseSeats || ride.driver.id === viewerId;
  return listSeatNos(ride.seatsOffered).map((seatNo) => {
    const holderIds = listConflictingClaims(ride.claims, seatNo, range)
      .sort((a, b) => a.fromMetres - b.fromMetres)
      .map((claim) => claim.rider.id);
    const occupant = holderIds.map((id) => membersById.get(id)).find(Boolean);
    return {
      seatNo,
      free: holderIds.length === 0,
      isOwn: holderIds.length > 0 && holderIds.every((id) => id === viewerId),
      occupantInitial: occupant && showsInitials ? getInitial(occupant.name) : null,
    };
  });
}

function getInitial(name: string): string | null {
  return graphemeSegmenter.segment(name).containing(0)?.segment.toUpperCase() ?? null;
}
