import { createRequire } from 'node:module';
import path from 'node:path';

/** The backend's package directory, resolved by name so that it is the same in source and build. */
export const BACKEND_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@ekraah/backend/package.json'),
);
