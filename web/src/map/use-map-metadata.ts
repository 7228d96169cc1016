import { mapTileEndpoints, type MapMetadata } from '@ekraah/core/api/map-tiles';
import { HOUR_MS } from '@ekraah/core/time';
import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';

// The map has its own cache, so that it needs no provider and outlives a host's sign-out.
const queryClient = new QueryClient();
queryClient.mount();

export function useMapMetadata(apiUrl: string): MapMetadata | undefined {
  const url = apiUrl + mapTileEndpoints.getMapMetadata.path;
  const fetchMetadata = async () => (await axios.get<MapMetadata>(url)).data;
  return useQuery({ queryKey: [url], queryFn: fetchMetadata, staleTime: HOUR_MS }, queryClient)
    .data;
}
