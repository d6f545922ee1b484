import { test } from "@playwright/test";

import { layoutFaults } from "./layoutFaults";
import { takeTour } from "./tour";
import { untilSettled } from "./tour/stops";

/** Each differs in size from the one before, so the app measures anew. The tour travels in the last. */
const VIEWS = [
  { name: "320", width: 320, height: 568, textSize: "100%" },
  { name: "large-text", width: 390, height: 844, textSize: "200%" },
  { name: "820", width: 820, height: 1180, textSize: "100%" },
  { name: "390", width: 390, height: 844, textSize: "100%" },
];

function isDrawn() {
  // A larger view shows pictures that this one has not asked for.
  for (const image of document.images) image.loading = "eager";
  return (
    document.fonts.status === "loaded" && [...document.images].every((image) => image.complete)
  );
}

test.describe.configure({ timeout: 600_000 });

takeTour(async (page, stop) => {
  await page.waitForFunction(isDrawn);
  for (const { name, width, height, textSize } of VIEWS) {
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    await page.setViewportSize({ width, height });
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await untilSettled(page);
      await page.screenshot({ path: `artifacts/screenshots/${name}-${colorScheme}/${stop}.png` });
    }
    const faults = await page.evaluate(layoutFaults);
    if (faults.length > 0) console.log(`Look at ${name}-light/${stop}.png: ${faults.join(", ")}`);
  }
});
