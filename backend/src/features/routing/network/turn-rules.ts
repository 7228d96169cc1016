import { getArcEdge, getReverseArc, isArcDrivable } from './arcs';
import type { TurnRestriction } from './network-data';
import { getAdjacentArcs, getArcEndNode, type Topology } from './topology';

/** Turn restrictions as rules over sequences of arcs. */
export class TurnRules {
  private readonly firstArcs = new Set<number>();
  private readonly prefixes = new Set<string>();
  private readonly forbiddenSequences = new Set<string>();
  private readonly mandatoryArcsByPrefix = new Map<string, number[]>();

  constructor(topology: Topology, restrictions: TurnRestriction[]) {
    for (const restriction of restrictions) {
      for (const sequence of findArcSequences(topology, restriction)) {
        this.addSequence(sequence, restriction.isMandatory);
      }
    }
  }

  /** Whether any rule can apply to a car whose latest arcs are `history`. */
  appliesTo(history: number[]): boolean {
    return this.firstArcs.has(history[0]!);
  }

  allowsTurn(history: number[], nextArc: number): boolean {
    return getSuffixes(history).every(
      (suffix) =>
        !this.forbiddenSequences.has([...suffix, nextArc].join()) &&
        (this.mandatoryArcsByPrefix.get(suffix.join())?.includes(nextArc) ?? true),
    );
  }

  /** The arcs that must still be remembered after a car turns into `nextArc`. */
  extendHistory(history: number[], nextArc: number): number[] {
    const suffixes = getSuffixes([...history, nextArc]);
    return suffixes.find((suffix) => this.prefixes.has(suffix.join())) ?? [nextArc];
  }

  private addSequence(sequence: number[], isMandatory: boolean): void {
    this.firstArcs.add(sequence[0]!);
    if (!isMandatory) this.forbiddenSequences.add(sequence.join());
    for (let length = 1; length < sequence.length; length++) {
      const prefix = sequence.slice(0, length).join();
      this.prefixes.add(prefix);
      if (!isMandatory) continue;
      const mandatoryArcs = this.mandatoryArcsByPrefix.get(prefix) ?? [];
      this.mandatoryArcsByPrefix.set(prefix, [...mandatoryArcs, sequence[length]!]);
    }
  }
}

/** Longest first. */
function getSuffixes(arcs: number[]): number[][] {
  return arcs.map((_arc, index) => arcs.slice(index));
}

/** The drivable maneuvers that a restriction names. There are none if its ways do not connect. */
function findArcSequences(topology: Topology, { ways, viaNode }: TurnRestriction): number[][] {
  const fromWay = ways[0]!;
  const toWay = ways.at(-1)!;
  const viaArcs = ways.slice(1, -1).flatMap((way) => getWayArcs(topology, way));
  const toArcs = getWayArcs(topology, toWay);

  function completeSequence(sequence: number[]): number[][] {
    const lastArc = sequence.at(-1)!;
    return Array.from(getAdjacentArcs(topology, lastArc)).flatMap((arc) => {
      if (viaNode !== undefined) {
        // From a way onto itself, a restriction names the U-turn and not the way straight on.
        const isMatch = fromWay !== toWay || arc === getReverseArc(lastArc);
        return isMatch && toArcs.includes(arc) ? [[...sequence, arc]] : [];
      }
      if (sequence.some((usedArc) => getArcEdge(usedArc) === getArcEdge(arc))) return [];
      if (viaArcs.includes(arc)) return completeSequence([...sequence, arc]);
      return sequence.length > 1 && toArcs.includes(arc) ? [[...sequence, arc]] : [];
    });
  }

  return getWayArcs(topology, fromWay)
    .filter((arc) => viaNode === undefined || getArcEndNode(topology, arc) === viaNode)
    .flatMap((arc) => completeSequence([arc]));
}

function getWayArcs({ edges, wayEdgeOffsets }: Topology, way: number): number[] {
  const arcs = [];
  for (let arc = wayEdgeOffsets[way]! * 2; arc < wayEdgeOffsets[way + 1]! * 2; arc++) {
    if (isArcDrivable(edges, arc)) arcs.push(arc);
  }
  return arcs;
}
