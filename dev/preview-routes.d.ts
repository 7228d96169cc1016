import type { Express } from 'express';

export function createPreviewRoutes(backendPort?: string): Express;
