import { expect, test } from "../support";
import { admin } from "../support/emulators";
import { button } from "../support/lesson";

test("what two offline tabs changed of one record all arrives after both have closed", async ({
  page,
  context,
  signInAs,
}) => {
  const { uid } = await signInAs({ linesMastered: 1 });
  await button(page, /^Tarjetas: /).click();
  await button(page, "Ver respuesta").click();
  const other = await context.newPage();
  await other.goto("/");
  const dueBefore = await button(other, /^Tarjetas: /).getAttribute("aria-label");
  await other.getByRole("tab", { name: "Ajustes" }).click();

  await context.setOffline(true);
  await other.getByRole("radio", { name: "Ya sé algo" }).click();
  await button(page, "Bien 3 días").click();
  await other.getByRole("tab", { name: "Curso" }).click();
  await expect(button(other, /^Tarjetas/)).not.toHaveAccessibleName(dueBefore);
  await Promise.all([page.close(), other.close()]);

  await context.setOffline(false);
  await (await context.newPage()).goto("/");
  await expect
    .poll(async () => (await admin.db.doc(`users/${uid}`).get()).data())
    .toMatchObject({ placement: "knows_some", streak_days: 1 });
});

test("a browser that blocks the site's data is told so", async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied for this document.", "SecurityError");
      },
    }),
  );
  await page.goto("/");
  await expect(page.getByText("permite que este sitio guarde datos")).toBeVisible();
  await Promise.all([page.waitForEvent("load"), button(page, "Reintentar").click()]);
});
