import type { UseQueryResult } from '@tanstack/react-query';
import { QueryFallback, Screen, Skeleton, SkeletonList } from '../../design-system';

interface FormFallbackProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

export function FormFallback({ title, query }: FormFallbackProps) {
  const skeleton = (
    <>
      <Skeleton height={148} radius="card" />
      <SkeletonList shape="row" count={2} />
      <Skeleton height={50} radius="control" />
      <Skeleton height={50} radius="control" />
    </>
  );
  return (
    <Screen title={title}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
