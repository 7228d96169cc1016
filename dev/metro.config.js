import process from 'node:process';
import appConfig from '@ekraah/mobile/metro-config';
import { getDefaultConfig } from 'expo/metro-config.js';
import { createPreviewRoutes } from './preview-routes.js';

const config = getDefaultConfig(import.meta.dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = (metroMiddleware) =>
  createPreviewRoutes(process.env.BACKEND_PORT).use(metroMiddleware);

export default config;
