import { course } from "../../support";
import { button } from "../../support/lesson";
import { choosePart, linesOf, savePerformance, takeTurns, turnCard } from "../../support/perform";
import { heading } from "../../support/screens";
import type { Tour } from "./stops";

const turns = linesOf(course.units[0], "ana");

export function tourPerform(test: Tour) {
  test("performing", async ({ page, signInAs, stop }) => {
    await signInAs({ linesMastered: "all" });
    await button(page, /Te toca actuar/).click();
    await stop("perform-parts", heading(page, "¿Quién quieres ser?"));
    await choosePart(page, "Ana");
    await takeTurns(page, turns.slice(0, 2));
    await stop("perform", turnCard(page).filter({ hasText: turns[2].text_en }));
    await takeTurns(page, turns.slice(2));
    await stop("perform-finished", button(page, "Guardar actuación"));
    await savePerformance(page);
    await stop("performance", button(page, "Compartir"));
  });
}
