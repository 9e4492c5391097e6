import axe from 'axe-core';
import { expect } from 'vitest';

/** With `SCREENSHOTS=<folder>`, each screen is also photographed in these looks. */
const looks = [
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844 },
  { name: 'whole', colorScheme: 'light', width: 390, height: 1700 },
  { name: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
];

/** A browser has no text size setting. Titles and tab labels, which grow little on a phone, are left alone. */
function doubleBodyText(isOn) {
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter(
      ({ selectorText, style }) => selectorText?.startsWith('.r-') && /^(1[2-9]|2[0-2])px$/.test(style?.fontSize),
    );
  const doubled = new CSSStyleSheet();
  doubled.replaceSync(
    rules.map(({ selectorText, style }) => `${selectorText} { font-size: calc(2 * ${style.fontSize}) }`).join('\n'),
  );
  document.adoptedStyleSheets = isOn ? [doubled] : [];
}

async function photograph(page, screen) {
  for (const { name, colorScheme, ...viewport } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(doubleBodyText, name === 'large-text');
    await page.screenshot();
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}/${screen.toLowerCase().replace(/\W+/g, '-')}.png`,
    });
  }
}

/** Expects the screen to have no serious accessibility fault. */
export async function inspect({ page }, screen) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );
  const faults = await page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      selectors: false,
      reporter: 'no-passes',
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  });
  expect.soft(faults, screen).toEqual([]);
  if (process.env.SCREENSHOTS) await photograph(page, screen);
}

export async function inspectEach(phone, stops) {
  for (const [screen, steps] of Object.entries(stops)) {
    for (const step of steps) await step(phone);
    await inspect(phone, screen);
    await phone.goHome();
  }
}
