import { course, expect, test } from "../support";
import { admin, functionUrl, signedInClient } from "../support/emulators";
import { button } from "../support/lesson";
import { episode, heading, text } from "../support/screens";

const paid = course.units.filter((unit) => !unit.is_free);
const verifyPurchase = functionUrl("verifyPurchase");

const statusOf = async (uid) => (await admin.db.doc(`entitlements/${uid}`).get()).get("status");

async function pay(page, storeAnswer) {
  await button(page, "Comprar · US$ 9.99").click();
  await button(page, storeAnswer).click();
}

test("acceptance 10: a paid unit opens after a payment, and locks again after its refund", async ({
  page,
  request,
  signInAs,
}) => {
  const { uid } = await signInAs({ unitsPerformed: 2, linesMastered: 1 });
  await episode(page, 3).click();
  await expect(text(page, `${paid.length} episodios más`)).toBeVisible();
  const check = page.waitForRequest(verifyPurchase);
  await pay(page, "Aprobar el pago");

  await expect(heading(page, paid[0].title_en)).toBeVisible();
  await expect(button(page, "Aprender líneas")).toBeVisible();
  expect(await statusOf(uid)).toBe("active");
  await button(page, "Volver").click();
  await expect(episode(page, 3)).toHaveAccessibleName(/\d%$/);

  const { transaction_id } = JSON.parse((await check).postDataJSON().data.token);
  const refund = { transaction_id, status: "refunded" };
  await expect(await request.post(functionUrl("storeNotice/test"), { data: refund })).toBeOK();
  await page.reload();
  await expect(episode(page, 3)).toHaveAccessibleName(/Bloqueado$/);
  await expect(episode(page, 2)).toHaveAccessibleName(/100%$/);

  await episode(page, 3).click();
  const recheck = page.waitForResponse(verifyPurchase);
  await button(page, "Restaurar compra").click();
  await recheck;
  await expect(text(page, "Tu compra fue reembolsada")).toBeVisible();
  expect(await statusOf(uid)).toBe("refunded");
});

test("a payment that does not go through says why and opens nothing", async ({
  page,
  context,
  signInAs,
}) => {
  const { uid } = await signInAs();
  await episode(page, 3).click();
  for (const [storeAnswer, message] of [
    ["Cancelar el pago", "Cancelaste el pago"],
    ["Rechazar el pago", "La tienda rechazó"],
    ["Dejar pendiente", "Tu pago está pendiente"],
  ]) {
    await pay(page, storeAnswer);
    await expect(text(page, message)).toBeVisible();
  }
  await button(page, "Restaurar compra").click();
  await expect(text(page, "No encontramos ninguna compra")).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, "Necesitas conexión para comprar")).toBeVisible();
  await expect(button(page, /^Comprar/)).toBeDisabled();
  await expect(button(page, "Restaurar compra")).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, /^Comprar/)).toBeEnabled();
  expect(await statusOf(uid)).toBeUndefined();
});

test("a payment whose check is cut off is finished at the next start", async ({
  page,
  signInAs,
}) => {
  await signInAs();
  await page.route(verifyPurchase, (route) => route.abort());
  await episode(page, 4).click();
  await pay(page, "Aprobar el pago");
  await expect(text(page, "No pagues otra vez")).toBeVisible();
  await expect(button(page, /^Comprar/)).toBeDisabled();

  const paywall = page.url();
  await page.goto("about:blank");
  await page.unroute(verifyPurchase);
  await page.goto(paywall);
  await expect(heading(page, "¡El curso es tuyo!")).toBeVisible();
  await expect(text(page, "Primero te toca actuar el episodio 1")).toBeVisible();
  await button(page, "Ir al episodio 1").click();
  await expect(heading(page, course.units[0].title_en)).toBeVisible();
});

test("Restore refuses another account's purchase until that account is deleted", async ({
  page,
  signInAs,
}) => {
  const buyer = await signInAs();
  await episode(page, 3).click();
  await pay(page, "Aprobar el pago");
  await expect(heading(page, "¡El curso es tuyo!")).toBeVisible();
  await button(page, "Cerrar").click();
  await button(page, "Perfil").click();
  await button(page, "Cerrar sesión").click();
  await expect(button(page, "Ya tengo cuenta")).toBeVisible();

  const { uid } = await signInAs();
  await episode(page, 3).click();
  await button(page, "Restaurar compra").click();
  await expect(text(page, "Esa compra es de otra cuenta")).toBeVisible();

  await (await signedInClient(buyer)).call("deleteAccount", {});
  await button(page, "Restaurar compra").click();
  await expect(heading(page, "¡El curso es tuyo!")).toBeVisible();
  expect(await statusOf(uid)).toBe("active");
});
