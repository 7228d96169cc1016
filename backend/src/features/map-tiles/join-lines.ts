import type { LatLng } from '@ekraah/core/geometry';
import { UNITS_PER_DEGREE } from '../routing';

const LONGITUDE_UNIT_COUNT = 360 * UNITS_PER_DEGREE;

/** Joins lines that share an end, so that a road is simplified and labelled as a whole. */
export function joinLines(lines: LatLng[][]): LatLng[][] {
  const linesByEnd = groupByEnd(lines);
  const unusedLines = new Set(lines);

  function extendLine(points: LatLng[]): LatLng[] {
    for (;;) {
      const endKey = getPointKey(points.at(-1)!);
      const next = linesByEnd.get(endKey)!.find((line) => unusedLines.has(line));
      if (!next) return points;
      unusedLines.delete(next);
      const continuation = getPointKey(next[0]!) === endKey ? next : next.toReversed();
      points.push(...continuation.slice(1));
    }
  }

  const joinedLines = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    const extendedAtEnd = extendLine([...line]);
    joinedLines.push(extendLine(extendedAtEnd.reverse()));
  }
  return joinedLines;
}

function groupByEnd(lines: LatLng[][]): Map<number, LatLng[][]> {
  const groups = new Map<number, LatLng[][]>();
  for (const line of lines) {
    for (const key of [getPointKey(line[0]!), getPointKey(line.at(-1)!)]) {
      const group = groups.get(key);
      if (group) group.push(line);
      else groups.set(key, [line]);
    }
  }
  return groups;
}

/** A number, because formatting coordinates as text would take much of a tile's time. */
function getPointKey({ lat, lng }: LatLng): number {
  return (
    Math.round(lat * UNITS_PER_DEGREE) * LONGITUDE_UNIT_COUNT + Math.round(lng * UNITS_PER_DEGREE)
  );
}
