import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';
import { listPageFindings } from './findings';
import { controlNetwork } from './network';
import { readString, readStringPattern } from './strings';

const PAGE_SCRIPTS = [axe.source, readFileSync(new URL('page-checks.js', import.meta.url), 'utf8')];
const POLL_INTERVAL_MS = 40;
const TIMEOUT_MS = 45_000;
const MAX_SCREENSHOT_HEIGHT = 1800;

/** Opens scenes one after another in the page of `openHost`, to check and capture them. */
export async function openSceneViewer(openHost, { browser, previewUrl, backendUrl }) {
  const consoleErrors = [];
  const onConsoleError = (text) => consoleErrors.push(`console error: ${text}`);
  const host = await openHost(browser, { previewUrl, backendUrl, onConsoleError });
  const { page, workspace } = host;
  page.setDefaultTimeout(TIMEOUT_MS);
  const network = await controlNetwork(page, backendUrl);
  for (const script of PAGE_SCRIPTS) {
    await page.addInitScript(script);
    await page.evaluate(`{${script}\n}; undefined`);
  }

  /** Waits until no request is pending and the layout is the same in two polls. */
  async function waitUntilSettled(scene, { language }) {
    const loadingKey = workspace === 'web' ? 'common:loading' : 'common:states.loading';
    const loadingLabel =
      scene.network === 'loading' ? undefined : readString(loadingKey, { workspace, language });
    const deadline = Date.now() + TIMEOUT_MS;
    let previousState = null;
    while (Date.now() < deadline) {
      const state = await page.evaluate(async (label) => {
        await new Promise(requestAnimationFrame);
        return window.pageChecks.getSettledState(label);
      }, loadingLabel);
      if (state !== null && state === previousState && network.isIdle()) return;
      previousState = network.isIdle() ? state : null;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`The page was still loading after ${TIMEOUT_MS} ms`);
  }

  function runStep({ press, role = 'button', pressText, fill, value, waitFor }, { language }) {
    const locale = { workspace, language };
    if (fill) {
      return page.getByRole('textbox', { name: readString(fill, locale), exact: true }).fill(value);
    }
    if (pressText) return page.getByText(readStringPattern(pressText, locale)).first().click();
    if (waitFor) return page.getByText(readStringPattern(waitFor, locale)).last().waitFor();
    return page
      .getByRole(role, { name: readStringPattern(press, locale) })
      .first()
      .click();
  }

  async function applyVariant(scene, variant) {
    await host.applyVariant(scene, variant);
    await waitUntilSettled(scene, variant);
  }

  return {
    page,
    applyVariant,
    readResponses: network.readResponses,

    async openScene(scene, variant) {
      await host.closeScene();
      await host.applyVariant(scene, variant);
      network.setScene(scene);
      await host.openScene(scene, variant.language);
      for (const step of scene.steps ?? []) {
        await waitUntilSettled(scene, variant);
        await runStep(step, variant);
      }
    },

    async listFindings() {
      const findings = await listPageFindings(page, { isWebPage: workspace === 'web' });
      return [...new Set([...findings, ...consoleErrors.splice(0)])];
    },

    /** Lengthens the window to show what would scroll. */
    async captureFullHeight(scene, variant) {
      const hiddenHeight = await page.evaluate(() => window.pageChecks.getHiddenHeight());
      if (hiddenHeight > 0) {
        const { width, height } = page.viewportSize();
        const fullHeight = Math.min(height + hiddenHeight, MAX_SCREENSHOT_HEIGHT);
        await page.setViewportSize({ width, height: fullHeight });
        await waitUntilSettled(scene, variant);
      }
      return page.screenshot({ animations: 'disabled' });
    },
  };
}
