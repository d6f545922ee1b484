import AxeBuilder from "@axe-core/playwright";

import { takeTour } from "../screenshots/tour";
import { expect } from "../support";

takeTour(async (page, stop) => {
  // The app has no frames, and the other mode opens a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const faults = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(faults, `what axe finds at ${stop}`).toEqual([]);
});
