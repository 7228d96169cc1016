import type { Endpoint } from '@ekraah/core/api/endpoint';
import type { Caller } from '../lib/feature';

declare module 'express-serve-static-core' {
  interface Locals {
    endpoint?: Endpoint;
    caller?: Caller;
  }
}
