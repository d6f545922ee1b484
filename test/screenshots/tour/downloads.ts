import { course } from "../../support";
import { mediaUrl } from "../../support/emulators";
import { button } from "../../support/lesson";
import { episode, heading, text } from "../../support/screens";
import { stall, type Tour } from "./stops";

const unit = course.units[2];

export function tourDownloads(test: Tour) {
  test("a download that stalls and fails", async ({ page, context, signInAs, stop, visit }) => {
    const fail = await stall(page, `${mediaUrl}/${unit.lines[3].coach_audio_url}`);
    await signInAs({ unitsPerformed: 2, linesMastered: 3, entitled: true });
    await episode(page, 3).click();
    await button(page, "Descargar episodio").click();
    await button(page, "Descargar").click();
    await stop("download", page.getByRole("progressbar", { name: "Descargando…" }));
    fail();
    await context.setOffline(true);
    await button(page, "Cerrar").click();
    await stop("unit-not-downloaded", text(page, "Este episodio no está descargado"));
    await button(page, "Aprender líneas").click();
    await button(page, /^Oír a Elena/).click();
    await stop("lesson-no-audio", text(page, "No se pudo reproducir el audio."));
    await visit("/ajustes/descargas");
    await stop("downloads-waiting", heading(page, "Descargas y espacio"));
  });
}
