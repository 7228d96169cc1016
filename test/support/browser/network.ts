/** Delays the phone's requests to `urlPattern` until the returned function is called. */
export async function holdRequests(phone, urlPattern) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await phone.route(urlPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** The backend handles the phone's next request to `urlPattern`, but its response never arrives. */
export async function dropNextResponse(phone, urlPattern) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await phone.route(urlPattern, dropResponse, { times: 1 });
}
