import { HOUR_MS } from '@ekraah/core/time';
import { CommandError } from '../../lib/command';
import type { Prisma, PrismaClient, Row } from '../../lib/database';
import { deleteImportedPlaces, replaceImportedPlaces, type ImportedPlace } from '../places';
import { NETWORK_FORMAT_VERSION, saveNetworkData, type RoadNetwork } from '../routing';

interface RegionContent {
  name: string;
  importedAt: Date;
  network: RoadNetwork;
  places: ImportedPlace[];
}

export function listRegions(db: PrismaClient): Promise<Row.MapRegion[]> {
  return db.mapRegion.findMany({ orderBy: { name: 'asc' } });
}

export function replaceRegion(db: PrismaClient, content: RegionContent): Promise<Row.MapRegion> {
  const { importedAt, network, places } = content;
  const name = normalizeName(content.name);
  return runRegionChange(db, async (transaction) => {
    await transaction.mapRegion.deleteMany({ where: { name } });
    const region = await transaction.mapRegion.create({
      data: {
        name,
        importedAt,
        formatVersion: NETWORK_FORMAT_VERSION,
        roadKm: network.getLengthKm(),
        placeCount: places.length,
      },
    });
    await saveNetworkData(transaction, region.id, network.data);
    await replaceImportedPlaces(transaction, name, places);
    return region;
  });
}

export function removeRegion(db: PrismaClient, typedName: string): Promise<void> {
  const name = normalizeName(typedName);
  return runRegionChange(db, async (transaction) => {
    const { count } = await transaction.mapRegion.deleteMany({ where: { name } });
    if (count === 0) {
      throw new CommandError(`No region is named "${name}". List them with: npm run map:list`);
    }
    await deleteImportedPlaces(transaction, name);
  });
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/** Roads and places change together, and simultaneous commands take turns. */
function runRegionChange<Result>(
  db: PrismaClient,
  operation: (transaction: Prisma.TransactionClient) => Promise<Result>,
): Promise<Result> {
  return db.$transaction(
    async (transaction) => {
      // This mode blocks other writers and no reader.
      await transaction.$executeRaw`LOCK TABLE map_regions IN EXCLUSIVE MODE`;
      return operation(transaction);
    },
    { timeout: HOUR_MS, maxWait: HOUR_MS },
  );
}
