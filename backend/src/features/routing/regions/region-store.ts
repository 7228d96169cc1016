import { Deserializer, Serializer } from 'node:v8';
import type { Prisma, PrismaClient } from '../../../lib/database';
import type { RoadNetworkData } from '../network/network-data';

/** Raise this with any change to `RoadNetworkData`. Older regions must then be imported again. */
export const NETWORK_FORMAT_VERSION = 1;

const CHUNK_BYTES = 2 * 1024 * 1024;

/** Stores the network of an existing region. */
export async function saveNetworkData(
  db: Prisma.TransactionClient,
  regionId: string,
  data: RoadNetworkData,
): Promise<void> {
  // Unlike v8.serialize, the base class restores each typed array in a buffer of its own.
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(data);
  const bytes = serializer.releaseBuffer();
  for (let ordinal = 0; ordinal * CHUNK_BYTES < bytes.length; ordinal++) {
    const content = bytes.subarray(ordinal * CHUNK_BYTES, (ordinal + 1) * CHUNK_BYTES);
    await db.mapRegionChunk.createMany({ data: { regionId, ordinal, content } });
  }
}

/** Returns null if the region has been replaced or removed. */
export async function loadNetworkData(
  db: PrismaClient,
  regionId: string,
): Promise<RoadNetworkData | null> {
  const chunkCount = await db.mapRegionChunk.count({ where: { regionId } });
  const chunks = [];
  // One query for each chunk keeps the driver's buffers small and the event loop free.
  for (let ordinal = 0; ordinal < chunkCount; ordinal++) {
    const chunk = await db.mapRegionChunk.findFirst({ where: { regionId, ordinal } });
    if (!chunk) return null;
    chunks.push(chunk.content);
  }
  if (chunks.length === 0) return null;

  const deserializer = new Deserializer(Buffer.concat(chunks));
  deserializer.readHeader();
  return deserializer.readValue() as RoadNetworkData;
}
