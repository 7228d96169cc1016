import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '@ekraah/core/i18n';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';
import { describeActiveSos, findSharedTrip } from '../features/trip-sharing';
import type { Context } from '../lib/context';
import { BACKEND_DIRECTORY } from '../lib/paths';
import { createRequestContext } from '../middleware/request-logger';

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

const PAGE_HEADERS = { 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' };
const ROOT_START_TAG = '<div id="root">';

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
export function createWebRouter(context: Context, build: WebBuild): Router {
  return Router()
    .use('/assets', express.static(build.assetsDirectory, { immutable: true, maxAge: '1y' }))
    .get(
      '/admin{/*page}',
      helmet.contentSecurityPolicy({ useDefaults: false, directives: CONSOLE_DIRECTIVES }),
      // Google's sign-in checks the referring origin, and its pop-up answers through the opener.
      helmet.referrerPolicy({ policy: 'strict-origin-when-cross-origin' }),
      helmet.crossOriginOpenerPolicy({ policy: 'same-origin-allow-popups' }),
      createConsoleHandler(build.consolePage),
    )
    .get(
      '/trip/:token',
      helmet.contentSecurityPolicy({ useDefaults: false, directives: PAGE_DIRECTIVES }),
      helmet.referrerPolicy({ policy: 'no-referrer' }),
      createSharedTripHandler(context, build.sharedTripPage),
    );
}

function createConsoleHandler(pagePath: string): RequestHandler {
  return async (_request, response) => {
    response.set(PAGE_HEADERS).send(await readFile(pagePath, 'utf8'));
  };
}

/** The HTML itself states an SOS, because an old phone or a weak network may never run the script. */
function createSharedTripHandler(context: Context, pagePath: string): RequestHandler {
  return async (request, response) => {
    const requestContext = createRequestContext(context, request);
    const trip = await findSharedTrip(requestContext, String(request.params.token));
    const language = request.acceptsLanguages(...LANGUAGES) === 'hi' ? 'hi' : 'en';
    const summary = trip ? escapeHtml(describeActiveSos(trip, language)) : '';
    const html = await readFile(pagePath, 'utf8');
    response
      .status(trip ? 200 : 404)
      .set(PAGE_HEADERS)
      .send(html.replace(ROOT_START_TAG, (startTag) => startTag + summary));
  };
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
