import { defineServerState, type Context } from '../../../lib/context';
import { RoadNetwork } from '../network/road-network';
import { loadNetworkData, NETWORK_FORMAT_VERSION } from './region-store';

const getState = defineServerState(() => ({ networksById: new Map<string, RoadNetwork>() }));

export function getImportedNetworks(context: Context): RoadNetwork[] {
  return [...getState(context).networksById.values()];
}

/** Changes whenever this process loads or drops a region. */
export function getRoadsVersion(context: Context): string {
  return [...getState(context).networksById.keys()].join();
}

/** Brings this process in line with the database. Routes use the old regions until it is done. */
export async function reloadRegions(context: Context): Promise<void> {
  const state = getState(context);
  const regions = await context.db.mapRegion.findMany({
    where: { formatVersion: NETWORK_FORMAT_VERSION },
    select: { id: true },
    orderBy: { name: 'asc' },
  });

  const networksById = new Map<string, RoadNetwork>();
  for (const { id } of regions) {
    const network = state.networksById.get(id) ?? (await loadNetwork(context, id));
    // The region was replaced while it was being read, and the next reload finds its successor.
    if (!network) return;
    networksById.set(id, network);
  }
  state.networksById = networksById;
}

async function loadNetwork(context: Context, regionId: string): Promise<RoadNetwork | null> {
  const data = await loadNetworkData(context.db, regionId);
  return data && new RoadNetwork(data);
}
