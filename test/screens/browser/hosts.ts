import { openPhonePage, watchConsoleErrors } from '../../support/browser/phone';
import { getNavigationState } from '../scenes/scene';

const CONSOLE_VIEWPORT = { width: 1280, height: 800 };
const FIRST_LOAD_TIMEOUT_MS = 180_000;

/** Shows the app's scenes in one loaded preview, by relaunching the app inside it. */
export async function openAppHost(browser, options) {
  const page = await openPhonePage(browser, options);
  await page.getByRole('heading').waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });

  return {
    page,
    workspace: 'mobile',
    async closeScene() {
      // The deletion receipt is a sheet that outlasts its session.
      await page.keyboard.press('Escape');
      await page.evaluate(() => window.phone.closeApp());
      await page.evaluate(() => localStorage.clear());
    },
    async openScene(scene, language) {
      await page.setLocation(scene.location);
      await page.evaluate(
        ({ language, ...launch }) => {
          window.phone.setLanguage(language);
          return window.phone.launchApp(launch);
        },
        { language, token: scene.user?.token, initialNavigationState: getNavigationState(scene) },
      );
    },
    async applyVariant(_scene, { viewport, theme, fontScale }) {
      await page.setViewportSize(viewport);
      await page.evaluate(
        ({ theme, fontScale }) => {
          window.phone.setTheme(theme);
          window.phone.setFontScale(fontScale);
        },
        { theme, fontScale },
      );
    },
  };
}

/** Shows the review console and the shared trip. */
export async function openWebHost(browser, { backendUrl, onConsoleError }) {
  const context = await browser.newContext({ baseURL: backendUrl, reducedMotion: 'reduce' });
  watchConsoleErrors(context, onConsoleError);
  const page = await context.newPage();
  // The first request builds the pages.
  await page.goto('/admin', { timeout: FIRST_LOAD_TIMEOUT_MS });

  return {
    page,
    workspace: 'web',
    closeScene: () => page.evaluate(() => localStorage.clear()),
    async openScene({ path, user }, language) {
      await page.evaluate((items) => Object.assign(localStorage, items), {
        'ekraah.language': language,
        ...(user && { 'ekraah.console.token': user.token }),
      });
      await page.goto(path);
    },
    async applyVariant({ path }, { viewport, fontScale }) {
      const isConsole = path.startsWith('/admin');
      await page.setViewportSize(isConsole ? CONSOLE_VIEWPORT : viewport);
      // A desktop enlarges text by zooming the whole page.
      await page.evaluate(
        (percent) => (document.documentElement.style.fontSize = `${percent}%`),
        isConsole ? 100 : 100 * fontScale,
      );
    },
  };
}
