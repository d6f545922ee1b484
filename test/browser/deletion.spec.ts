import { expect, newAccount, signIn, test } from "../support";
import { admin, functionUrl, storedMedia } from "../support/emulators";
import { button } from "../support/lesson";
import { seedPerformances } from "../support/performances";
import { submitLogin, text } from "../support/screens";
import { untilHeard } from "../support/speaker";

const confirmation = (page) => page.getByRole("textbox", { name: "Escribe ELIMINAR" });

/** The device's records, and the names of its files. */
const storedOn = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise<typeof request.result>((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const fileNames: unknown[] = [];
    for (const { name = "" } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        fileNames.push(await settled(database.transaction(store).objectStore(store).getAllKeys()));
      }
    }
    return JSON.stringify([localStorage, fileNames]);
  });

async function expectNothingLeft(page, uid) {
  await expect(button(page, "Ya tengo cuenta")).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain(uid);
  const user = admin.db.doc(`users/${uid}`);
  expect((await user.get()).exists).toBe(false);
  expect(await user.listCollections()).toEqual([]);
  expect(await storedMedia.list(`users/${uid}`)).toEqual([]);
}

test("acceptance 12: typing ELIMINAR deletes the account, and its login then fails", async ({
  page,
  context,
}) => {
  const account = await newAccount({ unitsPerformed: 1 });
  await seedPerformances(account.uid, 1);
  await signIn(page, account);
  await button(page, "Perfil").click();
  await untilHeard(page, () => button(page, /^Escuchar «/).click());
  expect(await storedOn(page)).toContain(`users/${account.uid}/performances`);

  await button(page, "Eliminar cuenta").click();
  await confirmation(page).fill("ELIMINA");
  await expect(button(page, "Eliminar mi cuenta")).toBeDisabled();
  await confirmation(page).press("Enter");
  await expect(text(page, "La palabra no coincide.")).toBeVisible();
  await confirmation(page).fill("ELIMINAR");

  await context.setOffline(true);
  await expect(text(page, "Necesitas conexión para eliminar tu cuenta")).toBeVisible();
  await expect(button(page, "Eliminar mi cuenta")).toBeDisabled();
  await context.setOffline(false);
  await button(page, "Eliminar mi cuenta").click();
  await expectNothingLeft(page, account.uid);

  await button(page, "Ya tengo cuenta").click();
  await submitLogin(page, account);
  await expect(text(page, "El correo o la contraseña no son correctos.")).toBeVisible();
});

test("an old session confirms its password, and a second device brings nothing back", async ({
  page,
  signInAs,
  secondDevice,
}) => {
  const account = await signInAs({ linesMastered: 1 });
  const other = await secondDevice(account);
  await button(other, /^Tarjetas: /).click();
  await other.context().setOffline(true);
  await button(other, "Ver respuesta").click();
  await button(other, /^Bien/).click();

  // What the function answers to a sign-in that is more than five minutes old.
  const error = { status: "FAILED_PRECONDITION", message: "requires-recent-login" };
  await page.route(
    functionUrl("deleteAccount"),
    (route) => route.fulfill({ status: 400, json: { error } }),
    { times: 1 },
  );
  await button(page, "Perfil").click();
  await button(page, "Eliminar cuenta").click();
  await confirmation(page).fill("Eliminar ");
  await button(page, "Eliminar mi cuenta").click();
  const password = page.getByRole("textbox", { name: "Contraseña" });
  await password.fill("not the password");
  await button(page, "Eliminar mi cuenta").click();
  await expect(text(page, "La contraseña no es correcta.")).toBeVisible();
  await password.fill(account.password);
  await button(page, "Eliminar mi cuenta").click();
  await expectNothingLeft(page, account.uid);

  await other.context().setOffline(false);
  await expectNothingLeft(other, account.uid);
});
