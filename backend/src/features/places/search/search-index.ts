import type { PlaceTable } from '../lookup/place-table';
import type { Place } from '../place';
import { buildEntryGroups, type EntryGroups } from './entry-groups';
import { buildNameIndex, type NameIndex } from './name-index';
import { listWordForms, toSearchKey } from './normalization';

export interface SearchIndex {
  table: PlaceTable;
  /** Places with a lower id are bundled, and the rest are imported. */
  bundledCount: number;
  names: NameIndex;
  groups: EntryGroups;
  statesByKey: Map<string, string>;
}

export async function buildSearchIndex(
  places: readonly Place[],
  table: PlaceTable,
  bundledCount: number,
): Promise<SearchIndex> {
  const names = await buildNameIndex(places);
  const groups = await buildEntryGroups(table, names, bundledCount);
  return { table, bundledCount, names, groups, statesByKey: indexStates(places) };
}

function indexStates(places: readonly Place[]): Map<string, string> {
  const towns = places.filter(({ kind, area }) => kind === 'town' && area);
  const states = new Set(towns.map(({ area = '' }) => area.split(', ').at(-1)!));
  // Delhi and Chandigarh are towns too, and a town gives the search a position.
  for (const { label } of towns) states.delete(label);
  return new Map(
    [...states].flatMap((state) =>
      listWordForms(state).map((words) => [toSearchKey(words), state]),
    ),
  );
}
