import { defineServerState, type Context } from '../../lib/context';
import { loadBundledMap } from './bundled/bundled-map';
import { PlaceTable } from './lookup/place-table';

export interface PlaceIndex {
  table: PlaceTable;
  bundledTable: PlaceTable;
}

export const getPlaceIndex: (context: Context) => PlaceIndex = defineServerState(() => {
  const table = new PlaceTable(loadBundledMap().places);
  return { table, bundledTable: table };
});
