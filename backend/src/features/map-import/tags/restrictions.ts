import { getMemberIds, type OsmRelation } from '../pbf/elements';
import { CAR_MODES } from './access';

const RESTRICTION_KEYS = [...CAR_MODES.map((mode) => `restriction:${mode}`), 'restriction'];

export interface OsmRestriction {
  isMandatory: boolean;
  /** The from way, any via ways and the to way. */
  wayIds: number[];
  viaNodeId?: number;
}

/** The restrictions that `relation` puts on cars. A no_entry or no_exit relation holds several. */
export function parseRestrictions(relation: OsmRelation): OsmRestriction[] {
  const { tags = {} } = relation;
  const isExempt = tags.except?.split(/\s*;\s*/).some((mode) => CAR_MODES.includes(mode));
  if (!tags.type?.startsWith('restriction') || isExempt) return [];

  // A restriction for certain hours counts all day, since a route must hold at any hour.
  const rule = RESTRICTION_KEYS.map((key) => tags[key] ?? tags[`${key}:conditional`]).find(
    (value) => value !== undefined,
  );
  if (rule === undefined || !/^(no|only)_/.test(rule) || rule.includes('_on_red')) return [];

  const [viaNodeId] = getMemberIds(relation, 'node', 'via');
  const viaWayIds = getMemberIds(relation, 'way', 'via');
  return getMemberIds(relation, 'way', 'from').flatMap((fromId) =>
    getMemberIds(relation, 'way', 'to').map((toId) => ({
      isMandatory: rule.startsWith('only_'),
      wayIds: [fromId, ...viaWayIds, toId],
      viaNodeId,
    })),
  );
}
