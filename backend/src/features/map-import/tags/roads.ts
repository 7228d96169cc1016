import type { RoadClass } from '@ekraah/core/api/map-tiles';
import type { Road } from '../../routing';
import type { Tags } from '../pbf/elements';
import { CAR_MODES, parseAccess } from './access';
import { parseName, parseRouteNumber } from './names';

/** By the value of the `highway` tag. A car may use no other kind of way. */
const ROAD_KINDS = new Map<string, { roadClass: RoadClass; speedKmh: number }>([
  ['motorway', { roadClass: 'expressway', speedKmh: 95 }],
  ['motorway_link', { roadClass: 'expressway', speedKmh: 45 }],
  ['trunk', { roadClass: 'highway', speedKmh: 80 }],
  ['trunk_link', { roadClass: 'highway', speedKmh: 40 }],
  ['primary', { roadClass: 'arterial', speedKmh: 62 }],
  ['primary_link', { roadClass: 'arterial', speedKmh: 30 }],
  ['secondary', { roadClass: 'arterial', speedKmh: 52 }],
  ['secondary_link', { roadClass: 'arterial', speedKmh: 25 }],
  ['tertiary', { roadClass: 'collector', speedKmh: 38 }],
  ['tertiary_link', { roadClass: 'collector', speedKmh: 20 }],
  ['unclassified', { roadClass: 'street', speedKmh: 24 }],
  ['residential', { roadClass: 'street', speedKmh: 24 }],
  ['road', { roadClass: 'street', speedKmh: 20 }],
  ['living_street', { roadClass: 'street', speedKmh: 10 }],
  ['service', { roadClass: 'service', speedKmh: 14 }],
]);

/** The mean speed on a road, as a share of its speed limit. */
const SPEED_LIMIT_SHARE = 0.8;
const SPEED_LIMIT_PATTERN = /^([5-9]|[1-9]\d|1[0-2]\d)( ?km\/h| ?kmph)?$/;
const UNPAVED_SURFACES = ['dirt', 'earth', 'grass', 'gravel', 'ground', 'mud', 'sand', 'unpaved'];
const UNPAVED_SPEED_KMH = 20;
/** The ramps of a flyover or underpass have its name, but no `bridge` or `tunnel` tag. */
const GRADE_SEPARATED_NAME_PATTERN = /\b(fly ?over|under ?pass|over ?bridge|elevated|tunnel)\b/i;
const ONE_WAY_KEYS = [...CAR_MODES.map((mode) => `oneway:${mode}`), 'oneway'];

interface DrivableWay {
  road: Road;
  /** True if traffic flows only against the order of the way's nodes. */
  isReversed: boolean;
}

/** Returns null for a way that a car cannot use. */
export function parseDrivableWay(tags: Tags): DrivableWay | null {
  const { highway = '' } = tags;
  const kind = ROAD_KINDS.get(highway);
  if (!kind || tags.area === 'yes' || tags.service === 'emergency_access') return null;

  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const { isForwardOpen, isBackwardOpen } = parseDirections(
    tags,
    isRoundabout || kind.roadClass === 'expressway',
  );
  if (!isForwardOpen && !isBackwardOpen) return null;

  return {
    isReversed: !isForwardOpen,
    road: {
      name: parseName(tags),
      routeNumber: parseRouteNumber(tags),
      roadClass: kind.roadClass,
      speedKmh: parseSpeedKmh(tags, kind.speedKmh),
      windingFactor: 1,
      isOneWay: !isForwardOpen || !isBackwardOpen,
      isRoundabout,
      isLink: highway.endsWith('_link'),
      isRestricted: parseAccess(tags) === 'restricted',
      canStop:
        kind.roadClass !== 'expressway' && !isAccessControlled(tags) && !isGradeSeparated(tags),
    },
  };
}

function isAccessControlled({ motorroad, expressway }: Tags): boolean {
  return motorroad === 'yes' || expressway === 'yes';
}

function isGradeSeparated(tags: Tags): boolean {
  const hasStructureTag = [tags.bridge, tags.tunnel].some((value) => value && value !== 'no');
  return hasStructureTag || GRADE_SEPARATED_NAME_PATTERN.test(parseName(tags) ?? '');
}

function parseDirections(tags: Tags, isOneWayByDefault: boolean) {
  const oneWay =
    ONE_WAY_KEYS.map((key) => tags[key]).find((value) => value !== undefined) ??
    (isOneWayByDefault ? 'yes' : 'no');
  const hasAccess = (keySuffix: string) =>
    (parseAccess(tags, keySuffix) ?? parseAccess(tags)) !== 'closed';
  // A reversible road changes direction during the day, and a route must hold at any hour.
  return {
    isForwardOpen: hasAccess(':forward') && !['-1', 'reverse', 'reversible'].includes(oneWay),
    isBackwardOpen: hasAccess(':backward') && !['yes', 'true', '1', 'reversible'].includes(oneWay),
  };
}

function parseSpeedKmh({ maxspeed = '', surface = '' }: Tags, defaultSpeedKmh: number): number {
  const speedKmh = SPEED_LIMIT_PATTERN.test(maxspeed)
    ? Number.parseInt(maxspeed) * SPEED_LIMIT_SHARE
    : defaultSpeedKmh;
  return UNPAVED_SURFACES.includes(surface) ? Math.min(speedKmh, UNPAVED_SPEED_KMH) : speedKmh;
}
