import type { Context, DataContext } from '../../../lib/context';
import type { Place } from '../place';

const BATCH_SIZE = 2000;

export type ImportedPlace = Omit<Place, 'area'>;

/** Replaces the places of `region`. Pass a transaction's client to make the replacement atomic. */
export async function replaceImportedPlaces(
  db: DataContext['db'],
  region: string,
  places: readonly ImportedPlace[],
): Promise<void> {
  await deleteImportedPlaces(db, region);
  const { id } = await db.placeImport.create({ data: { region } });
  for (let start = 0; start < places.length; start += BATCH_SIZE) {
    const rows = places
      .slice(start, start + BATCH_SIZE)
      .map((place, index) => ({ ...place, ordinal: start + index }));
    // One JSON parameter is several times faster than createMany's parameter for each value.
    await db.$executeRaw`
      INSERT INTO imported_places (import_id, ordinal, kind, label, hindi_label, aliases, lat, lng,
        population, can_stop, boarding_town)
      SELECT ${id}::uuid, place.*
      FROM json_to_recordset(${JSON.stringify(rows)}::json) AS place(ordinal int, kind place_kind,
        label text, "hindiLabel" text, aliases text[], lat float8, lng float8, population int,
        "canStop" boolean, "boardingTown" text)`;
  }
}

export async function deleteImportedPlaces(db: DataContext['db'], region: string): Promise<void> {
  await db.placeImport.deleteMany({ where: { region } });
}

export async function listImportIds({ db }: Context): Promise<string[]> {
  const imports = await db.placeImport.findMany({ select: { id: true }, orderBy: { id: 'asc' } });
  return imports.map(({ id }) => id);
}

export async function loadImportedPlaces(
  { db }: Context,
  importIds: string[],
): Promise<ImportedPlace[]> {
  const places: ImportedPlace[] = [];
  for (const importId of importIds) {
    for (let start = 0; ; start += BATCH_SIZE) {
      const rows = await db.importedPlace.findMany({
        where: { importId, ordinal: { gte: start, lt: start + BATCH_SIZE } },
        orderBy: { ordinal: 'asc' },
        omit: { importId: true, ordinal: true },
      });
      if (rows.length === 0) break;
      for (const row of rows) {
        places.push({
          ...row,
          hindiLabel: row.hindiLabel ?? undefined,
          population: row.population ?? undefined,
          boardingTown: row.boardingTown ?? undefined,
        });
      }
    }
  }
  return places;
}
