import type { LatLng } from '@ekraah/core/geometry';

/** Joins lines that share an end, so that a road is simplified and labelled as a whole. */
export function joinLines(lines: LatLng[][]): LatLng[][] {
  const getKey = ({ lat, lng }: LatLng) => `${lat},${lng}`;
  const linesByEnd = new Map<string, LatLng[][]>();
  for (const line of lines) {
    for (const key of [getKey(line[0]!), getKey(line.at(-1)!)]) {
      linesByEnd.set(key, [...(linesByEnd.get(key) ?? []), line]);
    }
  }

  const unusedLines = new Set(lines);
  function extendLine(points: LatLng[]): LatLng[] {
    for (;;) {
      const endKey = getKey(points.at(-1)!);
      const next = linesByEnd.get(endKey)!.find((line) => unusedLines.has(line));
      if (!next) return points;
      unusedLines.delete(next);
      points.push(...(getKey(next[0]!) === endKey ? next : next.toReversed()).slice(1));
    }
  }

  const joinedLines = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    joinedLines.push(extendLine(extendLine([...line]).reverse()));
  }
  return joinedLines;
}
