import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';
import { BACKEND_DIRECTORY } from '../lib/paths';

/** The paths of what Vite builds from web/. */
export interface WebBuild {
  assetsDirectory: string;
  consolePage: string;
  sharedTripPage: string;
}

const BUILD_DIRECTORY = path.join(BACKEND_DIRECTORY, '../web/dist');

export const RELEASE_WEB_BUILD: WebBuild = {
  assetsDirectory: path.join(BUILD_DIRECTORY, 'assets'),
  consolePage: path.join(BUILD_DIRECTORY, 'console.html'),
  sharedTripPage: path.join(BUILD_DIRECTORY, 'shared-trip.html'),
};

const SELF = "'self'";
const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

const PAGE_DIRECTIVES = {
  defaultSrc: [SELF],
  imgSrc: [SELF, 'data:', 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const CONSOLE_DIRECTIVES = {
  ...PAGE_DIRECTIVES,
  scriptSrc: [SELF, `${GOOGLE_SIGN_IN_URL}client`],
  // Google's script adds a <style> element for its button.
  styleSrc: [SELF, "'unsafe-inline'", `${GOOGLE_SIGN_IN_URL}style`],
  frameSrc: [GOOGLE_SIGN_IN_URL],
  connectSrc: [SELF, GOOGLE_SIGN_IN_URL],
};

/** Serves the review console at /admin, and the shared-trip page at /trip/:token. */
export function createWebRouter(build: WebBuild): Router {
  return Router()
    .use('/assets', express.static(build.assetsDirectory, { immutable: true, maxAge: '1y' }))
    .get(
      '/admin{/*page}',
      helmet.contentSecurityPolicy({ useDefaults: false, directives: CONSOLE_DIRECTIVES }),
      // Google's sign-in checks the referring origin, and its pop-up answers through the opener.
      helmet.referrerPolicy({ policy: 'strict-origin-when-cross-origin' }),
      helmet.crossOriginOpenerPolicy({ policy: 'same-origin-allow-popups' }),
      createPageHandler(build.consolePage),
    )
    .get(
      '/trip/:token',
      helmet.contentSecurityPolicy({ useDefaults: false, directives: PAGE_DIRECTIVES }),
      helmet.referrerPolicy({ policy: 'no-referrer' }),
      createPageHandler(build.sharedTripPage),
    );
}

function createPageHandler(pagePath: string): RequestHandler {
  return async (_request, response) => {
    const html = await readFile(pagePath, 'utf8');
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' }).send(html);
  };
}
