import { course, expect, signIn } from "../../support";
import { button } from "../../support/lesson";
import { episode, heading, text } from "../../support/screens";
import { newRegular } from "./regular";
import { stallReads, type Tour } from "./stops";

const [first, second, third] = course.units;
const finale = course.units[11];

export function tourCourse(test: Tour) {
  test("the map, a unit and the characters", async ({ page, stop, visit }) => {
    await signIn(page, await newRegular());
    await stop("map", button(page, /^Continuar · Línea 4/));
    await episode(page, 2).click();
    await stop("unit", heading(page, second.title_en));

    await visit(`/episodio/${first.id}/dialogo`);
    await button(page, "Pausar").click();
    await stop("dialogue", button(page, "Reproducir"));
    await button(page, "Subtítulos").click();
    await stop("dialogue-subtitles", button(page, "Listo"));
    await button(page, "Listo").click();

    await visit(`/episodio/${third.id}`);
    await stop("unit-closed", heading(page, /de pago|Todavía no/));
    await visit(`/episodio/${second.id}/actuar`);
    await stop("perform-not-ready", heading(page, "Domina todas las líneas"));
    await visit("/personajes");
    await stop("cast", button(page, /^Ben/));
    await button(page, /^Ben/).click();
    await stop("character", heading(page, "Lo que sabes de Ben"));
    await visit("/personajes/kate");
    await stop("character-unmet", heading(page, "Por conocer"));
  });

  test("the later stories", async ({ page, context, signInAs, stop, visit }) => {
    await signInAs({ unitsPerformed: 12, entitled: true });
    await button(page, /^Empezar/).click();
    await stop("unit-intro", heading(page, "Anteriormente"));
    await visit("/nivel");
    await stop("level-up", heading(page, "¡Llegaste al nivel A2!"));
    await visit("/curso-completo");
    await stop("paywall-owned", heading(page, "¡El curso es tuyo!"));
    await visit(`/episodio/${finale.id}`);
    await stop("unit-three-speakers", heading(page, finale.title_en));
    await visit(`/historia/${course.units[4].story_id}`);
    await button(page, "Siguiente episodio").click();
    await expect(heading(page, course.units[5].title_en)).toBeVisible();
    await button(page, "Pausar").click();
    await stop("radio-play", button(page, "Reproducir"));

    const fail = await stallReads(page, "units");
    await visit(`/episodio/${third.id}`);
    await stop("unit-loading", page.getByRole("progressbar", { name: "Cargando…" }));
    await context.setOffline(true);
    fail();
    await stop("unit-offline", button(page, "Reintentar"));
    await visit("/");
    await stop("map-offline", text(page, "Sin conexión"));
  });
}
