import process from 'node:process';
import { getDefaultConfig } from 'expo/metro-config.js';
import { createPreviewRoutes } from './preview-routes.js';

const config = getDefaultConfig(import.meta.dirname);

config.server.enhanceMiddleware = (metroMiddleware) =>
  createPreviewRoutes(process.env.BACKEND_PORT).use(metroMiddleware);

export default config;
