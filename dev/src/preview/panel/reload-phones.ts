/** Restarts the app on every phone, so that it fetches what the panel has changed. */
export function reloadPhones(): void {
  for (const iframe of document.querySelectorAll('iframe')) iframe.contentWindow?.location.reload();
}
