const UNAFFECTED_PATH_PATTERN = /^\/(admin|trip|assets|map)\b/;

/** Sits between a page and the backend, and gives the page the network of the current scene. */
export async function controlNetwork(page, backendUrl) {
  const pendingRequests = new Set();
  let responses = [];
  let scene = {};
  let hasLoadedUser = false;

  page.on('request', (request) => pendingRequests.add(request));
  page.on('response', (response) => responses.push(response));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  await page.route(`${backendUrl}/**`, (route, request) => {
    const { pathname } = new URL(request.url());
    if (UNAFFECTED_PATH_PATTERN.test(pathname)) return route.continue();
    // The user always loads, since no screen is shown without one.
    if (pathname === '/me') {
      hasLoadedUser = true;
      return route.continue();
    }
    if (pathname === '/health') {
      return scene.network === 'offline' && hasLoadedUser ? route.abort() : route.continue();
    }
    if (scene.network === 'loading') return pendingRequests.delete(request);
    if (scene.network) return route.abort();

    const json = scene.responses?.[`${request.method()} ${pathname}`];
    return json ? route.fulfill({ json }) : route.continue();
  });

  return {
    isIdle: () => pendingRequests.size === 0,

    /** The JSON bodies that the scene has read, keyed as in `GET /me`. */
    async readResponses() {
      const bodies = {};
      for (const response of responses) {
        const isJson = response.headers()['content-type']?.includes('json');
        if (response.request().method() !== 'GET' || !response.ok() || !isJson) continue;
        bodies[`GET ${new URL(response.url()).pathname}`] = await response.json();
      }
      return bodies;
    },

    setScene(newScene) {
      responses = [];
      scene = newScene;
      hasLoadedUser = false;
      pendingRequests.clear();
    },
  };
}
