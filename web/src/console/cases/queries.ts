import { reviewCaseEndpoints, type CaseQuery } from '@ekraah/core/api/review-cases';
import { callApi } from '../../api/client';
import { usePagedQuery } from '../api-hooks';

const { listCases } = reviewCaseEndpoints;

export function useCases(status: CaseQuery['status']) {
  return usePagedQuery([listCases.path, status], (cursor) =>
    callApi(listCases, { query: { status, cursor } }),
  );
}
