import { writeAccount } from '@fleet/server/records/write';
import axe from 'axe-core';
import { expect, test } from 'vitest';
import { fillDemoFleet } from '../../dev/demo/fleet';
import { toursByFeature } from '../../dev/tour/tour';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

/** With `SCREENSHOTS=<folder>`, each screen is also photographed in these looks. */
const looks = [
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844 },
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

test.each(await toursByFeature())(
  'the screens for %s have no serious accessibility fault',
  async (_, stops) => {
    const host = await server.newHost();
    await writeAccount(server.services, host.id, fillDemoFleet);
    const phone = await openPhone(host);
    await phone.page.evaluate(axe.source);

    for (const [screen, steps] of Object.entries(stops)) {
      for (const step of steps) await step(phone);
      await phone.page.waitForFunction(() =>
        document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
      );
      const { violations } = await phone.page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
      if (process.env.SCREENSHOTS) await photograph(phone.page, screen);
      await phone.goHome();
    }
  },
  240_000,
);
