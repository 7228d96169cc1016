import { SECOND_MS } from '@ekraah/core/time';
import {
  getArcBearing,
  getArcCount,
  getArcLengthKm,
  getArcRoad,
  getDrivingCostMs,
  getReverseArc,
  getTurnAngle,
  isArcDrivable,
} from './arcs';
import { NumberList } from './number-list';
import type { RoadData, TurnGraph } from './network-data';
import { getAdjacentArcs, getArcEndNode, type Topology } from './topology';
import { TurnRules } from './turn-rules';

/** Keeps through traffic out of a private area, while a trip can still start or end inside. */
export const RESTRICTED_ENTRY_SECONDS = 3600;

const U_TURN_SECONDS = 30;
// Traffic keeps left, so a right turn crosses the oncoming lanes.
const LEFT_TURN_SECONDS = 3.5;
const RIGHT_TURN_SECONDS = 4.5;
const MAX_TURN_SHARPNESS = 1.8;

export function buildTurnGraph(topology: Topology, data: RoadData): TurnGraph {
  const { edges } = topology;
  const arcCount = getArcCount(edges);
  const rules = new TurnRules(topology, data.restrictions);
  const bearings = new Float32Array(arcCount).map((_zero, arc) => getArcBearing(edges, arc));
  const histories: number[][] = [];
  const statesByHistory = new Map<string, number>();

  function getState(history: number[]): number {
    if (history.length === 1) return history[0]!;
    const key = history.join();
    if (!statesByHistory.has(key)) {
      statesByHistory.set(key, arcCount + histories.length);
      histories.push(history);
    }
    return statesByHistory.get(key)!;
  }

  function getNodeDelaySeconds(arc: number): number {
    return data.nodeDelaySeconds.get(getArcEndNode(topology, arc)) ?? 0;
  }

  /** A car turns around only where it cannot go on. */
  function getExitArcs(arc: number): number[] {
    const arcs = Array.from(getAdjacentArcs(topology, arc)).filter((adjacentArc) =>
      isArcDrivable(edges, adjacentArc),
    );
    const onwardArcs = arcs.filter((nextArc) => nextArc !== getReverseArc(arc));
    const isDeadEnd = onwardArcs.length === 0 || getNodeDelaySeconds(arc) === Infinity;
    return isDeadEnd ? arcs.filter((nextArc) => nextArc === getReverseArc(arc)) : onwardArcs;
  }

  function getTurnSeconds(arc: number, nextArc: number): number {
    if (nextArc === getReverseArc(arc)) return U_TURN_SECONDS;
    const angle = getTurnAngle(bearings[getReverseArc(arc)]! + 180, bearings[nextArc]!);
    const isJunction = getAdjacentArcs(topology, arc).length > 2;
    const sharpness = isJunction ? Math.min((angle / 90) ** 2, MAX_TURN_SHARPNESS) : 0;
    const isRestrictedEntry =
      getArcRoad(edges, nextArc).isRestricted && !getArcRoad(edges, arc).isRestricted;
    return (
      sharpness * (angle > 0 ? RIGHT_TURN_SECONDS : LEFT_TURN_SECONDS) +
      getNodeDelaySeconds(arc) +
      (isRestrictedEntry ? RESTRICTED_ENTRY_SECONDS : 0)
    );
  }

  const offsets = new NumberList(Int32Array);
  const targets = new NumberList(Int32Array);
  const costsMs = new NumberList(Int32Array);
  // `histories` grows as the loop discovers history states.
  for (let state = 0; state < arcCount + histories.length; state++) {
    offsets.push(targets.length);
    const history = state < arcCount ? [state] : histories[state - arcCount]!;
    const arc = history.at(-1)!;
    if (!isArcDrivable(edges, arc)) continue;

    const hasRules = rules.appliesTo(history);
    const drivingCostMs = getDrivingCostMs(getArcRoad(edges, arc), getArcLengthKm(edges, arc));
    for (const nextArc of getExitArcs(arc)) {
      if (hasRules && !rules.allowsTurn(history, nextArc)) continue;
      targets.push(hasRules ? getState(rules.extendHistory(history, nextArc)) : nextArc);
      costsMs.push(drivingCostMs + Math.round(getTurnSeconds(arc, nextArc) * SECOND_MS));
    }
  }
  offsets.push(targets.length);

  return {
    offsets: offsets.toArray(),
    targets: targets.toArray(),
    costsMs: costsMs.toArray(),
    historyStateArcs: histories.map((history) => history.at(-1)!),
  };
}
