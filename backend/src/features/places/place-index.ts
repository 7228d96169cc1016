import { defineServerState, type Context } from '../../lib/context';
import { loadBundledMap } from './bundled/bundled-map';
import { createStreetPlaces } from './bundled/street-places';
import { listImportIds, loadImportedPlaces } from './imported/place-store';
import { PlaceTable } from './lookup/place-table';
import type { Place } from './place';
import { buildSearchIndex, type SearchIndex } from './search/search-index';

interface PlaceIndex {
  /** The bundled places, then the imported ones. */
  table: PlaceTable;
  bundledTable: PlaceTable;
}

interface IndexState extends PlaceIndex {
  version: string;
  searchIndex?: Promise<SearchIndex>;
  lastRefresh: Promise<void>;
}

const getState = defineServerState((): IndexState => {
  const bundledTable = PlaceTable.create(listBundledPlaces());
  return { version: '', table: bundledTable, bundledTable, lastRefresh: Promise.resolve() };
});

export function getPlaceIndex(context: Context): PlaceIndex {
  return getState(context);
}

/** With nothing imported, the first search builds the index, so that a server starts sooner. */
export function getSearchIndex(context: Context): Promise<SearchIndex> {
  const state = getState(context);
  state.searchIndex ??= buildSearchIndex(listBundledPlaces(), state.table, state.table.size);
  return state.searchIndex;
}

/** Changes whenever the imported places do. */
export function getPlacesVersion(context: Context): string {
  return getState(context).version;
}

/** Rebuilds the index if a region was imported or removed. The old index serves until then. */
export function refreshPlaceIndex(context: Context): Promise<void> {
  const state = getState(context);
  // Refreshes run in turn, so that a slow one cannot overwrite a newer one.
  const rebuild = () => rebuildIfOutdated(context);
  state.lastRefresh = state.lastRefresh.then(rebuild, rebuild);
  return state.lastRefresh;
}

async function rebuildIfOutdated(context: Context): Promise<void> {
  const state = getState(context);
  const importIds = await listImportIds(context);
  const version = importIds.join();
  if (version === state.version) return;

  const importedPlaces = await loadImportedPlaces(context, importIds);
  // An import that was replaced during the load has lost rows.
  if ((await listImportIds(context)).join() !== version) return rebuildIfOutdated(context);

  const places = [...listBundledPlaces(), ...importedPlaces];
  const table = await PlaceTable.createInBatches(places);
  const searchIndex = await buildSearchIndex(places, table, state.bundledTable.size);
  state.version = version;
  state.table = table;
  state.searchIndex = Promise.resolve(searchIndex);
}

function listBundledPlaces(): Place[] {
  const { places, corridors } = loadBundledMap();
  return [...places, ...createStreetPlaces(corridors)];
}
