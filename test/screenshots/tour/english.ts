import { signIn } from "../../support";
import { choose } from "../../support/editor";
import { button } from "../../support/lesson";
import { heading } from "../../support/screens";
import { newRegular } from "./regular";
import type { Tour } from "./stops";

export function tourInEnglish(test: Tour) {
  test("the English interface", async ({ page, stop, visit }) => {
    await signIn(page, await newRegular());
    await page.getByRole("tab", { name: "Ajustes" }).click();
    await choose(page, "English");
    await stop("english-settings", heading(page, "Settings"));
    await page.getByRole("tab", { name: "Course" }).click();
    await stop("english-map", button(page, /^Continue · Line 4/));
    await button(page, /^Continue · Line 4/).click();
    await stop("english-lesson", button(page, "Practice"));
    await button(page, "Practice").click();
    await stop("english-drill", button(page, "Record"));
    await visit("/perfil");
    await stop("english-profile", heading(page, "Profile"));
  });
}
