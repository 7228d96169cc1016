export type Tags = Partial<Record<string, string>>;

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: ElementType; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
export type ElementType = 'node' | 'way' | 'relation';

export function getMemberIds({ members }: OsmRelation, type: ElementType, role: string): number[] {
  return members
    .filter((member) => member.type === type && member.role === role)
    .map(({ ref }) => ref);
}
