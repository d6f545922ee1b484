import { course, expect, newAccount, signIn, test, voiceOf } from "../support";
import { admin } from "../support/emulators";
import { activate, answerByKeyboard, sayByKeyboard } from "../support/keyboard";
import { button } from "../support/lesson";
import { linesOf, turnCard } from "../support/perform";
import { episode, heading, scrollMapTo } from "../support/screens";

const [unit] = course.units;

/** Unlike `page.goBack`, this does not wait for a navigation, which the app may call off. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("a whole unit can be done by keyboard, and its results are announced", async ({ page }) => {
  const line = unit.lines.at(-1);
  const account = await newAccount({ placement: "knows_some", linesMastered: line.order - 1 });
  await admin.db.doc(`users/${account.uid}`).update({ introduced_unit_ids: [] });
  await signIn(page, account);

  await activate(episode(page, 1));
  await activate(button(page, "Escuchar el diálogo"));
  await activate(button(page, "Pausar"));
  await activate(button(page, "Cerrar"));
  await activate(button(page, "Aprender líneas"));
  await expect(heading(page, line.text_en)).toHaveAttribute("lang", "en");

  await activate(button(page, "Practicar"));
  await sayByKeyboard(page, voiceOf(line));
  await expect(page.getByRole("alert")).toContainText("¡Aprobado!");
  await activate(button(page, "Continuar"));
  for (const exercise of line.exercises) {
    await answerByKeyboard(page, exercise);
    await expect(page.getByRole("alert")).toContainText("¡Correcto!");
    await activate(button(page, "Continuar"));
  }

  await activate(button(page, "Actuar la conversación"));
  await activate(button(page, /^Ana \d/));
  for (const turn of linesOf(unit, "ana")) {
    await expect(turnCard(page).locator("[lang=en]")).toHaveText(turn.text_en);
    await sayByKeyboard(page, voiceOf(turn));
  }
  await activate(button(page, "Guardar actuación"));
  await activate(button(page, "Ir al episodio 2"));
  await expect(heading(page, course.units[1].title_en)).toBeVisible();
});

test("going back closes a sheet first, returns the focus, and works after a reload", async ({
  page,
  signInAs,
}) => {
  await signInAs({ linesMastered: 0 });
  await activate(episode(page, 1));
  await activate(button(page, "Aprender líneas"));
  await activate(button(page, "Desglosar"));
  await expect(page.getByRole("dialog")).toBeVisible();

  await pressBrowserBack(page);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(button(page, "Desglosar")).toBeFocused();
  await pressBrowserBack(page);
  await expect(button(page, "Aprender líneas")).toBeFocused();

  await page.goForward();
  await page.reload();
  await expect(button(page, "Desglosar")).toBeVisible();
  await pressBrowserBack(page);
  await expect(button(page, "Aprender líneas")).toBeVisible();
  await button(page, "Volver").click();
  await expect(episode(page, 1)).toBeVisible();
});

test("Tab never reaches a tab's screen while another lies over it", async ({ page, signInAs }) => {
  await signInAs();
  await page.getByRole("tab", { name: "Ajustes" }).click();
  await page.getByRole("radio", { name: "Español" }).focus();
  for (let presses = 0; presses < 3; presses++) {
    await page.keyboard.press("Shift+Tab");
    await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  }
});

test("a screen over the map keeps Tab to itself, and the map keeps its place", async ({
  page,
  signInAs,
}) => {
  await signInAs({ entitled: true, unitsPerformed: 6 });
  await (await scrollMapTo(episode(page, 7))).click();
  await button(page, "Volver").focus();
  await page.keyboard.press("Shift+Tab");
  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  await button(page, "Volver").click();
  await expect(episode(page, 7)).toBeInViewport();
});

test("sign-up links to the privacy page, which has a way out after a reload", async ({ page }) => {
  await page.goto("/crear-cuenta");
  await button(page, "Cómo cuidamos tus datos").click();
  await expect(page).toHaveURL(/privacidad$/);
  await page.reload();
  await button(page, "Volver").click();
  await expect(button(page, "Ya tengo cuenta")).toBeVisible();
});
