import type { BodyOf, Endpoint } from '@ekraah/core/api/endpoint';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { callEndpoint } from '../../api/client';

const POLL_INTERVAL_MS = 1500;

export const ApiUrlContext = createContext('');

export function useDevQuery<E extends Endpoint>(endpoint: E) {
  const apiUrl = use(ApiUrlContext);
  return useQuery({
    queryKey: [endpoint.path],
    queryFn: () => callEndpoint(apiUrl, endpoint),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useDevMutation<E extends Endpoint>(endpoint: E) {
  const apiUrl = use(ApiUrlContext);
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [endpoint.path],
    mutationFn: (body: BodyOf<E>) => callEndpoint(apiUrl, endpoint, { body }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useIsDevMutationPending(endpoint: Endpoint): boolean {
  return useIsMutating({ mutationKey: [endpoint.path] }) > 0;
}
