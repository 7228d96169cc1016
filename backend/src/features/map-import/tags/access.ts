import { RESTRICTED_ENTRY_SECONDS } from '../../routing';
import type { Tags } from '../pbf/elements';

/** From the most specific to the most general. */
export const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];

const ACCESS_KEYS = [...CAR_MODES, 'access'];
const CLOSED_VALUES = ['no', 'agricultural', 'bus', 'emergency', 'forestry', 'military', 'psv'];
const RESTRICTED_VALUES = [
  'customers',
  'delivery',
  'destination',
  'permit',
  'private',
  'residents',
];
const PASSABLE_BARRIERS = [
  'arch',
  'border_control',
  'cattle_grid',
  'checkpoint',
  'entrance',
  'gate',
  'height_restrictor',
  'kerb',
  'lift_gate',
  'no',
  'sally_port',
  'sliding_gate',
  'swing_gate',
  'toll_booth',
];
const TRAFFIC_SIGNAL_SECONDS = 2;

type Access = 'open' | 'restricted' | 'closed';

/** What `tags` allow a private car, or undefined if they do not say. */
export function parseAccess(tags: Tags, keySuffix = ''): Access | undefined {
  const key = ACCESS_KEYS.find((accessKey) => tags[accessKey + keySuffix] !== undefined);
  if (key === undefined) return undefined;
  const values = tags[key + keySuffix]!.split(/\s*;\s*/).filter(
    (value) => !CLOSED_VALUES.includes(value),
  );
  if (values.length === 0) return 'closed';
  return values.every((value) => RESTRICTED_VALUES.includes(value)) ? 'restricted' : 'open';
}

/** The cost of driving through a node. It is `Infinity` at a barrier. */
export function parseNodeDelaySeconds(tags: Tags): number {
  const isBarrier = tags.barrier !== undefined && !PASSABLE_BARRIERS.includes(tags.barrier);
  const access = parseAccess(tags) ?? (isBarrier ? 'closed' : 'open');
  if (access === 'closed' || tags.locked === 'yes') return Infinity;
  if (access === 'restricted') return RESTRICTED_ENTRY_SECONDS;
  return tags.highway === 'traffic_signals' ? TRAFFIC_SIGNAL_SECONDS : 0;
}
