import type { RouteProp } from '@react-navigation/native';
import { Fragment, type PropsWithChildren } from 'react';
import type { StackParams } from './params';

/**
 * A link to another ride or booking reuses the open screen with new params. This remounts it, so
 * that an open sheet, a draft or a seat choice never carries over.
 */
export function ScreenScope({
  route,
  children,
}: PropsWithChildren<{ route: RouteProp<StackParams> }>) {
  return <Fragment key={getEntityId(route.params)}>{children}</Fragment>;
}

function getEntityId(params: StackParams[keyof StackParams] = {}): string | undefined {
  if ('bookingId' in params) return params.bookingId;
  return 'rideId' in params ? params.rideId : undefined;
}
