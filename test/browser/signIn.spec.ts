import { localUrl, PROJECT_ID } from "../../dev/stack/addresses";
import { testStack } from "../emulator/stack";
import { course, expect, newAccount, test } from "../support";
import { newLogin } from "../support/emulators";
import { button } from "../support/lesson";
import { episode, scrollMapTo, signUp, submitLogin, text } from "../support/screens";

test("acceptance 1: a new account finds unit 1 open at 0% and the rest locked", async ({
  page,
}) => {
  await signUp(page, newLogin());
  await expect(text(page, "Nivel A1")).toBeVisible();
  await expect(episode(page, 1)).toHaveAccessibleName(/Is this seat free\?.*Gratis, Ana, Ben, 0%$/);
  for (let number = 2; number <= course.units.length; number++) {
    await expect(await scrollMapTo(episode(page, number))).toHaveAccessibleName(/Bloqueado$/);
  }

  await page.reload();
  await episode(page, 2).click();
  await expect(page.getByRole("dialog")).toContainText(
    "actúes el episodio 1, «Is this seat free?»",
  );
});

test("a refused sign-up says why in Spanish and keeps what was typed", async ({ page }) => {
  const { email } = await newAccount();
  await page.goto("/");
  await button(page, "Crear cuenta").click();

  await submitLogin(page, { email: "ana", password: "123" });
  await expect(page.getByRole("alert")).toContainText(["correo válido", "al menos 6 caracteres"]);

  await submitLogin(page, { email, password: "otra clave" });
  await expect(text(page, "Ya hay una cuenta con este correo")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Correo" })).toHaveValue(email);
  await expect(page.getByRole("textbox", { name: "Contraseña" })).toHaveValue("otra clave");
});

test("sign-in explains a wrong password and no network, and takes an email as typed", async ({
  page,
  context,
}) => {
  const account = await newAccount();
  await page.goto("/");
  await button(page, "Ya tengo cuenta").click();

  await submitLogin(page, { ...account, password: "equivocada" });
  await expect(page.getByRole("alert")).toContainText("El correo o la contraseña no son correctos");

  await context.setOffline(true);
  await submitLogin(page, account);
  await expect(page.getByRole("alert")).toContainText("No hay conexión");

  await context.setOffline(false);
  await submitLogin(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await expect(episode(page, 1)).toBeVisible();
});

test("a forgotten password is reset through the mailed link", async ({ page }) => {
  const { email } = await newAccount();
  await page.goto("/");
  await button(page, "Ya tengo cuenta").click();
  await button(page, "Olvidé mi contraseña").click();
  await page.getByRole("textbox", { name: "Correo" }).fill(email);
  await button(page, "Enviar enlace").click();
  await expect(text(page, "Revisa tu correo")).toBeVisible();

  const inbox = `${localUrl(testStack.ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(inbox)).json();
  const { oobLink } = oobCodes.find((mail) => mail.email === email);
  await fetch(`${oobLink}&newPassword=clave-nueva`);

  await page.goBack();
  await expect(button(page, "Entrar")).toBeVisible();
  await submitLogin(page, { email, password: "clave-nueva" });
  await expect(episode(page, 1)).toBeVisible();
});
