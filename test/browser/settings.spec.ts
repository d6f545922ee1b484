import { course, expect, test } from "../support";
import { admin } from "../support/emulators";
import { button } from "../support/lesson";
import { episode, heading, text } from "../support/screens";
import { untilHeard } from "../support/speaker";

const tab = (page, name) => page.getByRole("tab", { name });
const choice = (page, name) => page.getByRole("radio", { name });

test("the settings last over a restart, and the interface can be in English", async ({
  page,
  signInAs,
}) => {
  const { uid } = await signInAs();
  await tab(page, "Ajustes").click();
  await choice(page, "Ya sé algo").click();
  await page.getByRole("switch", { name: "solo con Wi-Fi" }).click();
  await choice(page, "English").click();
  const user = admin.db.doc(`users/${uid}`);
  await expect.poll(async () => (await user.get()).get("placement")).toBe("knows_some");

  await page.reload();
  await expect(choice(page, "I know a little")).toBeChecked();
  await expect(page.getByRole("switch", { name: "only on Wi-Fi" })).not.toBeChecked();
  await button(page, "About Tu Turno").click();
  await expect(heading(page, "The voices are synthetic")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Privacy").click();
  await expect(text(page, "They are uploaded to your account")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Licenses").click();
  await expect(text(page, "Pablo Stanley")).toBeVisible();
  await button(page, /^MIT \d+ libraries/).click();
  await expect(page.getByRole("dialog")).toContainText("Permission is hereby granted");
  await button(page, "Close").click();
  await button(page, "Back").click();

  await tab(page, "Course").click();
  await button(page, "Flashcards").click();
  await expect(text(page, "No cards due — learn a line to add cards.")).toBeVisible();
});

test.describe("with no MediaStore and no Billing", () => {
  test.use({ standIns: false });

  test("the free units play, and the app says what it cannot do", async ({ page, signInAs }) => {
    await signInAs({ linesMastered: 0 });
    await episode(page, 3).click();
    await expect(text(page, "Las compras no están disponibles")).toBeVisible();
    await expect(button(page, "Comprar")).toBeDisabled();
    await expect(button(page, "Restaurar compra")).toBeDisabled();
    await button(page, "Cerrar").click();

    await tab(page, "Ajustes").click();
    await button(page, "Descargas y espacio").click();
    await expect(text(page, "Esta versión de la app no descarga episodios")).toBeVisible();
    await button(page, "Volver").click();
    await button(page, "Privacidad").click();
    await expect(text(page, "El audio se queda en tu dispositivo")).toBeVisible();
    await button(page, "Volver").click();

    await tab(page, "Curso").click();
    await episode(page, 1).click();
    await expect(heading(page, course.units[0].title_en)).toBeVisible();
    await untilHeard(page, () => button(page, /^Escuchar el diálogo/).click());
  });
});
