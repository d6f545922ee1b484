import { course, signIn } from "../../support";
import { button } from "../../support/lesson";
import { seedPerformances } from "../../support/performances";
import { episode, heading, text } from "../../support/screens";
import { newRegular } from "./regular";
import type { Tour } from "./stops";

const PAGES = [
  ["performances", "/perfil/actuaciones", "Mis actuaciones"],
  ["delete-account", "/perfil/eliminar", "Eliminar cuenta"],
  ["settings", "/ajustes", "Ajustes"],
  ["downloads", "/ajustes/descargas", "Descargas y espacio"],
  ["about", "/ajustes/acerca-de", "Escucha, practica, actúa"],
  ["licences", "/ajustes/licencias", "Licencias"],
  ["privacy", "/privacidad", "Privacidad"],
];

export function tourAccount(test: Tour) {
  test("the flashcards", async ({ page, signInAs, stop }) => {
    await signInAs({ linesMastered: 1 });
    await button(page, /^Tarjetas: /).click();
    await stop("card-front", button(page, "Ver respuesta"));
    for (const { position, text: word } of course.units[0].lines[0].words) {
      await heading(page, word).waitFor();
      await button(page, "Ver respuesta").click();
      if (position === 0) await stop("card-back", button(page, /^Bien/));
      await button(page, /^Bien/).click();
    }
    await stop("cards-summary", heading(page, "¡Repaso terminado!"));
  });

  test("the profile, settings and paywall", async ({ page, context, stop, visit }) => {
    const account = await newRegular();
    await seedPerformances(account.uid, 5);
    await signIn(page, account);
    await button(page, "Perfil").click();
    const remove = button(page, /^Eliminar «/).first();
    await stop("profile", remove);
    await remove.click();
    await stop("profile-confirmation", button(page, "Cancelar"));
    await button(page, "Cancelar").click();

    for (const [name, address, title] of PAGES) {
      await visit(address);
      await stop(name, heading(page, title));
    }

    await visit("/curso-completo");
    await stop("paywall", button(page, /^Comprar · /));
    await button(page, /^Comprar · /).click();
    await button(page, "Rechazar el pago").click();
    await stop("paywall-refused", text(page, /^La tienda rechazó/));
    await context.setOffline(true);
    await stop("paywall-offline", text(page, /^Necesitas conexión/));
  });

  test("a browser that cannot write dates", async ({ page, stop }) => {
    const account = await newRegular();
    await seedPerformances(account.uid, 1);
    await page.addInitScript("delete Date.prototype.toLocaleDateString");
    await signIn(page, account);
    await button(page, "Perfil").click();
    await stop("crash", heading(page, "Algo salió mal"));
  });

  test.describe(() => {
    test.use({ standIns: false });

    test("an app with no MediaStore and no Billing", async ({ page, signInAs, stop }) => {
      await signInAs({ editor: true });
      await episode(page, 3).click();
      await stop("paywall-unavailable", text(page, /^Las compras no están disponibles/));
      await button(page, "Cerrar").click();
      await page.getByRole("tab", { name: "Editor" }).click();
      await stop("editor-no-uploads", text(page, "Esta versión no puede subir archivos"));
    });
  });
}
