import { NEW_CARDS_A_DAY } from "@/rules/cards";

import { course, expect, newAccount, signIn, test } from "../support";
import { admin, storedMedia } from "../support/emulators";
import { button } from "../support/lesson";
import { choosePart, linesOf, savePerformance, takeTurns } from "../support/perform";
import { seedPerformances } from "../support/performances";
import { episode } from "../support/screens";
import { untilHeard } from "../support/speaker";

const [unit] = course.units;

const figure = (page, name) => page.getByRole("group", { name });
const rows = (page) => page.getByRole("group", { name: unit.title_en });

test("a new device gets the progress, the cards and a performance that plays", async ({
  page,
  signInAs,
  secondDevice,
}) => {
  const account = await signInAs({ linesMastered: "all" });
  await button(page, `Tarjetas: ${NEW_CARDS_A_DAY} por repasar`).click();
  await button(page, "Ver respuesta").click();
  await button(page, /^Fácil/).click();
  await button(page, "Volver").click();
  await button(page, /Te toca actuar/).click();
  await choosePart(page, "Ben");
  await takeTurns(page, linesOf(unit, "ben"));
  await savePerformance(page);
  const uploaded = admin.db
    .collection(`users/${account.uid}/performances`)
    .where("status", "==", "uploaded");
  await expect.poll(async () => (await uploaded.get()).size).toBe(1);

  const other = await secondDevice(account);
  await expect(episode(other, 1)).toHaveAccessibleName(/100%$/);
  await button(other, /^Tarjetas: /).click();
  await expect(button(other, `Escuchar «${unit.lines[0].words[1].text}»`)).toBeVisible();
  await button(other, "Volver").click();
  await button(other, "Perfil").click();
  await expect(figure(other, "Nivel: A1")).toBeVisible();
  await expect(figure(other, /seguidos?: [12]/)).toBeVisible();
  await expect(figure(other, `Líneas: ${unit.lines.length}`)).toBeVisible();
  await expect(rows(other)).toContainText(/Como Ben.*Subida/s);
  await untilHeard(other, () => button(other, `Escuchar «${unit.title_en}»`).click());
  await button(other, `Detener «${unit.title_en}»`).click();
  await expect(button(other, `Escuchar «${unit.title_en}»`)).toBeVisible();
});

test("of 200 performances, only those tapped are fetched, shared or deleted", async ({ page }) => {
  const account = await newAccount({ unitsPerformed: 1 });
  await seedPerformances(account.uid, 200);
  const fetched = new Set();
  page.on("request", (request) => {
    if (/\/users\/.*\.wav$/.test(request.url())) fetched.add(request.url());
  });
  await signIn(page, account);
  await button(page, "Perfil").click();
  await button(page, "Ver las 200 actuaciones").click();
  await expect(rows(page).nth(6)).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(50);

  const shared = page.waitForEvent("download");
  await button(page, /^Compartir «/)
    .first()
    .click();
  expect((await shared).suggestedFilename()).toMatch(/^Tu Turno.*\.wav$/);
  expect(fetched.size).toBe(1);

  await button(page, /^Eliminar «/)
    .first()
    .click();
  await button(page, "Cancelar").click();
  await button(page, /^Eliminar «/)
    .first()
    .click();
  await button(page, "Eliminar actuación").click();
  await button(page, "Volver").click();
  await expect(button(page, "Ver las 199 actuaciones")).toBeVisible();
  await expect.poll(() => storedMedia.list(`users/${account.uid}`)).toHaveLength(199);
});
