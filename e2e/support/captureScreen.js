import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { VIEWPORTS } from "./settings";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const LIGHT_MEDIA = { colorScheme: "light", contrast: "no-preference" };
// The wide variants are last because the change of layout can remount a screen.
const VARIANTS = [
  { name: "light", viewport: VIEWPORTS.phone, isAudited: true },
  { name: "dark", viewport: VIEWPORTS.phone, media: { colorScheme: "dark" } },
  { name: "contrast", viewport: VIEWPORTS.phone, media: { contrast: "more" } },
  { name: "320", viewport: VIEWPORTS.smallPhone },
  { name: "1024", viewport: VIEWPORTS.smallDesktop, isAudited: true },
  { name: "1440", viewport: VIEWPORTS.desktop, isAudited: true },
];
const DEFAULT_VARIANT_NAMES = ["light", "dark", "contrast", "320", "1440"];

function waitUntilPainted(page) {
  return page.evaluate(async () => {
    // A list measures, then lays out, over several frames.
    for (let frame = 0; frame < 8; frame += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function expectNoAxeViolations(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  );
  expect.soft(descriptions, `axe violations on ${label}`).toEqual([]);
}

/**
 * Saves screenshots/<name>.<variant>.png in each theme and width, and audits
 * the screen with axe.
 *
 * @param {{variantNames?: string[]}} [options] Replaces the default variants, such
 *   as for a state that exists in one layout only.
 */
export async function captureScreen(
  page,
  name,
  { variantNames = DEFAULT_VARIANT_NAMES } = {}
) {
  const originalViewport = page.viewportSize();
  // Otherwise the last element that was clicked keeps its hover style.
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    if (!variantNames.includes(variant.name)) continue;
    const label = `${name}.${variant.name}`;
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ ...LIGHT_MEDIA, ...variant.media });
    await waitUntilPainted(page);
    await page.screenshot({
      path: `screenshots/${label}.png`,
      animations: "disabled",
    });
    if (variant.isAudited) await expectNoAxeViolations(page, label);
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia(LIGHT_MEDIA);
  await waitUntilPainted(page);
}
