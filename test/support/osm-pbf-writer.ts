import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const BLOCK_ELEMENT_COUNT = 8000;
const UNITS_PER_DEGREE = 1e7;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = { node: 0, way: 1 };

export type OsmElement = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lng: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: 'node' | 'way'; ref: number; role: string }[] }
);

/** Streams `elements` into an .osm.pbf file. */
export function writeOsmPbf(
  filePath: string,
  elements: Iterable<OsmElement>,
  requiredFeature = 'OsmSchema-V0.6',
): Promise<void> {
  return writeFile(filePath, encodeBlocks(elements, requiredFeature));
}

function* encodeBlocks(elements: Iterable<OsmElement>, requiredFeature: string) {
  yield encodeBlock('OSMHeader', (header) => header.writeStringField(4, requiredFeature));
  let batch: OsmElement[] = [];
  for (const element of elements) {
    if (batch.length === BLOCK_ELEMENT_COUNT || (batch[0] && batch[0].type !== element.type)) {
      yield encodeDataBlock(batch);
      batch = [];
    }
    batch.push(element);
  }
  yield encodeDataBlock(batch);
}

function encodeDataBlock(elements: OsmElement[]): Buffer {
  const stringIds = new Map([['', 0]]);
  function getStringId(text: string): number {
    const id = stringIds.get(text) ?? stringIds.size;
    stringIds.set(text, id);
    return id;
  }

  const group = encodeMessage((writer) => {
    for (const element of elements) {
      const writeFields = () => writeElement(writer, element, getStringId);
      writer.writeMessage(GROUP_FIELDS[element.type], writeFields, null);
    }
  });
  const stringTable = encodeMessage((writer) => {
    for (const text of stringIds.keys()) writer.writeStringField(1, text);
  });
  return encodeBlock('OSMData', (block) => {
    block.writeBytesField(1, stringTable);
    block.writeBytesField(2, group);
  });
}

function writeElement(
  writer: PbfWriter,
  element: OsmElement,
  getStringId: (text: string) => number,
) {
  const { id, tags = {} } = element;
  writer.writePackedVarint(2, Object.keys(tags).map(getStringId));
  writer.writePackedVarint(3, Object.values(tags).map(getStringId));
  switch (element.type) {
    case 'node':
      writer.writeSVarintField(1, id);
      writer.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      writer.writeSVarintField(9, Math.round(element.lng * UNITS_PER_DEGREE));
      return;
    case 'way':
      writer.writeVarintField(1, id);
      writer.writePackedSVarint(8, getDeltas(element.refs));
      return;
    case 'relation': {
      const roleIds = element.members.map(({ role }) => getStringId(role));
      const memberTypes = element.members.map(({ type }) => MEMBER_TYPES[type]);
      writer.writeVarintField(1, id);
      writer.writePackedVarint(8, roleIds);
      writer.writePackedSVarint(9, getDeltas(element.members.map(({ ref }) => ref)));
      writer.writePackedVarint(10, memberTypes);
    }
  }
}

function getDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlock(type: string, writeContent: (writer: PbfWriter) => void): Buffer {
  const content = encodeMessage(writeContent);
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}
