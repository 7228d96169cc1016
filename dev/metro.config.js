import process from 'node:process';
import { getDefaultConfig } from 'expo/metro-config.js';
import { createPreviewRoutes } from './preview-routes.js';

const config = getDefaultConfig(import.meta.dirname);

// The default is the same module by its absolute path, which gives each checkout a separate cache.
config.transformer.asyncRequireModulePath = 'expo/internal/async-require-module';

config.server.enhanceMiddleware = (metroMiddleware) =>
  createPreviewRoutes(process.env.BACKEND_PORT).use(metroMiddleware);

export default config;
