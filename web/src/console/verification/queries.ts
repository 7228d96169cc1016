import { reviewEndpoints } from '@ekraah/core/api/review';
import { MINUTE_MS } from '@ekraah/core/time';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { POLL_INTERVAL_MS, usePagedQuery } from '../api-hooks';

const { getDocumentImage, getVerification, listVerifications } = reviewEndpoints;

export function useVerificationQueue() {
  return usePagedQuery([listVerifications.path], (cursor) =>
    callApi(listVerifications, { query: { cursor } }),
  );
}

export function useVerification(userId: string) {
  return useQuery({
    queryKey: [getVerification.path, userId],
    queryFn: () => callApi(getVerification, { params: { userId } }),
    // A poll could swap a pending document between the reviewer's look and their key press.
    refetchInterval: ({ state }) =>
      state.data?.documents.some(({ status }) => status === 'pending') ? false : POLL_INTERVAL_MS,
  });
}

/** `data` is a data URL, since an `<img>` cannot send the session token. */
export function useDocumentImage(imageId: string) {
  return useQuery(getImageQueryOptions(imageId));
}

export function useAreImagesLoaded(imageIds: string[]): boolean {
  return useQueries({ queries: imageIds.map(getImageQueryOptions) }).every(
    ({ isSuccess }) => isSuccess,
  );
}

function getImageQueryOptions(id: string) {
  return queryOptions({
    queryKey: [getDocumentImage.path, id],
    queryFn: async () => readAsDataUrl(await callApi(getDocumentImage, { params: { id } })),
    // Each fetch adds an audit entry, and an image never changes.
    staleTime: 'static',
    refetchInterval: false,
    gcTime: MINUTE_MS,
  });
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The image is unreadable', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}
