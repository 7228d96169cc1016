import type { LatLng } from '@ekraah/core/geometry';
import type { Terminal } from '../hierarchy/hierarchy-search';
import {
  getArcLengthKm,
  getArcRoad,
  getDrivingCostMs,
  isArcDrivable,
  orientDistanceKm,
  sliceArc,
} from './arcs';
import type { RoadNetwork, Snap } from './road-network';

/** A point at which a trip may join or leave a network. */
export interface AccessPoint extends Snap {
  accessCostMs: number;
}

interface ArcPosition {
  arc: number;
  alongKm: number;
  gapKm: number;
  accessCostMs: number;
  /** The cost of driving from the start of the arc to this position. */
  offsetCostMs: number;
}

export interface NetworkPath {
  network: RoadNetwork;
  /** The first arc is driven from `start`, and the last up to `end`. */
  arcs: number[];
  start: ArcPosition;
  end: ArcPosition;
  costMs: number;
}

type PositionedTerminal = Terminal & { position: ArcPosition };

/** The cheapest path from any of `entries` to any of `exits`, or null if there is none. */
export function findNetworkPath(
  network: RoadNetwork,
  entries: AccessPoint[],
  exits: AccessPoint[],
): NetworkPath | null {
  if (entries.length === 0 || exits.length === 0) return null;
  const starts = getArcPositions(network, entries);
  const ends = getArcPositions(network, exits);
  let best = findTurningPath(network, starts, ends);

  const endsByArc = new Map(ends.map((end) => [end.arc, end]));
  for (const start of starts) {
    const end = endsByArc.get(start.arc);
    if (!end || end.alongKm < start.alongKm) continue;
    const costMs = start.accessCostMs + end.offsetCostMs - start.offsetCostMs + end.accessCostMs;
    if (!best || costMs <= best.costMs) best = { network, arcs: [start.arc], start, end, costMs };
  }
  return best;
}

/** The part of the arc at `index` that `path` drives. */
export function getDrivenRange({ network, arcs, start, end }: NetworkPath, index: number) {
  return {
    startKm: index === 0 ? start.alongKm : 0,
    endKm:
      index === arcs.length - 1 ? end.alongKm : getArcLengthKm(network.data.edges, arcs[index]!),
  };
}

export function getDrivenShape(path: NetworkPath, index: number): LatLng[] {
  const { startKm, endKm } = getDrivenRange(path, index);
  return sliceArc(path.network.data.edges, path.arcs[index]!, startKm, endKm);
}

/** The cheapest path of two arcs or more. The search starts after the first turn. */
function findTurningPath(
  network: RoadNetwork,
  starts: ArcPosition[],
  ends: ArcPosition[],
): NetworkPath | null {
  const { turns } = network.data;
  const sources: PositionedTerminal[] = [];
  for (const position of starts) {
    for (let link = turns.offsets[position.arc]!; link < turns.offsets[position.arc + 1]!; link++) {
      const costMs = position.accessCostMs + turns.costsMs[link]! - position.offsetCostMs;
      sources.push({ state: turns.targets[link]!, costMs, position });
    }
  }
  const targets: PositionedTerminal[] = [];
  for (const position of ends) {
    for (const state of network.getArcStates(position.arc)) {
      targets.push({ state, costMs: position.offsetCostMs + position.accessCostMs, position });
    }
  }

  const path = network.search.findPath(sources, targets);
  if (!path) return null;
  const start = findCheapestPosition(sources, path.states[0]!);
  const end = findCheapestPosition(targets, path.states.at(-1)!);
  const arcs = [start.arc, ...path.states.map((state) => network.getStateArc(state))];
  return { network, arcs, start, end, costMs: path.costMs };
}

function findCheapestPosition(terminals: PositionedTerminal[], state: number): ArcPosition {
  return terminals
    .filter((terminal) => terminal.state === state)
    .reduce((best, terminal) => (terminal.costMs < best.costMs ? terminal : best)).position;
}

function getArcPositions({ data: { edges } }: RoadNetwork, points: AccessPoint[]): ArcPosition[] {
  const positions = [];
  for (const point of points) {
    for (const arc of [point.edge * 2, point.edge * 2 + 1]) {
      if (!isArcDrivable(edges, arc)) continue;
      const { gapKm, accessCostMs } = point;
      const alongKm = orientDistanceKm(edges, arc, point.alongKm);
      const offsetCostMs = getDrivingCostMs(getArcRoad(edges, arc), alongKm);
      positions.push({ arc, alongKm, gapKm, accessCostMs, offsetCostMs });
    }
  }
  return positions;
}
