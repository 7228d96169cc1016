const FAILING_IMPACTS = ['serious', 'critical'];
/** On a phone, a finger or a screen reader scrolls a view, so it needs no keyboard focus. */
const APP_RULES = { 'scrollable-region-focusable': { enabled: false } };

/** What is wrong with the page as it is now: axe's serious findings, missing roles and clipped text. */
export async function listPageFindings(page, { isWebPage }) {
  const { violations, faults } = await page.evaluate(
    async (rules) => ({
      violations: (
        await window.axe.run({
          rules,
          resultTypes: ['violations'],
          selectors: false,
          preload: false,
        })
      ).violations,
      faults: [
        ...window.pageChecks.listControlsWithoutRole(),
        ...window.pageChecks.listTextFaults(),
      ],
    }),
    isWebPage ? {} : APP_RULES,
  );
  const axeFindings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, nodes: [{ html, failureSummary }] }) =>
      `axe ${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`.replace(
        /\s+/g,
        ' ',
      ),
    );
  return [...axeFindings, ...faults];
}
