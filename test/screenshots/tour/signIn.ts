import { newLogin } from "../../support/emulators";
import { button } from "../../support/lesson";
import { heading, submitLogin, text } from "../../support/screens";
import { stallReads, type Tour } from "./stops";

export function tourSignIn(test: Tour) {
  test("signing up, and a new account's empty screens", async ({ page, stop, visit }) => {
    const login = newLogin();
    await page.goto("/");
    await stop("welcome", button(page, "Ya tengo cuenta"));
    await button(page, "Ya tengo cuenta").click();
    await submitLogin(page, login);
    await stop("sign-in-refused", text(page, /no son correctos/));
    await button(page, "Olvidé mi contraseña").click();
    await button(page, "Enviar enlace").click();
    await stop("reset-password-invalid", text(page, /correo válido/));
    await button(page, "Volver").click();
    await button(page, "Volver").click();
    await button(page, "Crear cuenta").click();
    await stop("sign-up", heading(page, "Crea tu cuenta"));
    await submitLogin(page, login);
    await stop("placement", button(page, /^Desde cero/));
    await button(page, /^Desde cero/).click();

    await button(page, "Tarjetas").click();
    await stop("cards-empty", text(page, /^No hay tarjetas/));
    await visit("/perfil");
    await stop("profile-empty", text(page, "Aún no tienes actuaciones"));
  });

  test("an account that cannot be fetched", async ({ page, signInAs, stop }) => {
    const fail = await stallReads(page, "users");
    await signInAs();
    await stop("account-loading", page.getByRole("progressbar", { name: "Cargando…" }));
    fail();
    await stop("account-failed", heading(page, "No pudimos abrir tu cuenta"));
  });

  test("a course that cannot be fetched", async ({ page, signInAs, stop }) => {
    const fail = await stallReads(page, "catalog");
    await signInAs();
    await stop("map-loading", page.getByRole("progressbar", { name: "Cargando…" }));
    fail();
    await stop("map-failed", heading(page, "No pudimos traer el curso"));
  });
}
