import { defineServerState, type Context } from '../../lib/context';
import { loadBundledMap } from './bundled/bundled-map';
import { createStreetPlaces } from './bundled/street-places';
import { listImportIds, loadImportedPlaces, type ImportedPlace } from './imported/place-store';
import { PlaceTable } from './lookup/place-table';
import { buildSearchIndex, type SearchIndex } from './search/search-index';

interface PlaceIndex {
  /** The bundled places, then the imported ones. */
  table: PlaceTable;
  bundledTable: PlaceTable;
  /** Built in the background, so that it does not delay a server's start. */
  searchIndex: Promise<SearchIndex>;
}

const getState = defineServerState(() => ({
  version: '',
  index: createPlaceIndex([]),
  lastRefresh: Promise.resolve(),
}));

export function getPlaceIndex(context: Context): PlaceIndex {
  return getState(context).index;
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

  const index = createPlaceIndex(importedPlaces);
  await index.searchIndex;
  Object.assign(state, { version, index });
}

function createPlaceIndex(importedPlaces: ImportedPlace[]): PlaceIndex {
  const map = loadBundledMap();
  const bundledPlaces = [...map.places, ...createStreetPlaces(map.corridors)];
  const places = [...bundledPlaces, ...importedPlaces];
  const bundledTable = new PlaceTable(bundledPlaces);
  const table = importedPlaces.length === 0 ? bundledTable : new PlaceTable(places);
  return { table, bundledTable, searchIndex: buildSearchIndex(places, table, bundledTable.size) };
}
