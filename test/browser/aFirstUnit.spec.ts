import { course, expect, test } from "../support";
import { newLogin } from "../support/emulators";
import { button, leaveLine, masterLine } from "../support/lesson";
import { choosePart, linesOf, savePerformance, takeTurns } from "../support/perform";
import { heading, signUp, text } from "../support/screens";

const [first, second] = course.units;

test("a new account learns every line of unit 1 aloud, performs it and hears it", async ({
  page,
}) => {
  test.setTimeout(600_000);
  await signUp(page, newLogin());
  await button(page, /^Empezar/).click();
  await button(page, "Escuchar el diálogo").click();
  await button(page, "Aprender líneas").click({ timeout: 90_000 });

  for (const line of first.lines) {
    await masterLine(page, line);
    await leaveLine(page, line);
  }

  await choosePart(page, "Ana");
  await takeTurns(page, linesOf(first, "ana"));
  await savePerformance(page);
  await expect(heading(page, "¡Tu primera conversación en inglés!")).toBeVisible();
  await button(page, "Escuchar tu actuación").click();
  await expect(text(page, /^0:0[2-9]$/)).toBeVisible();

  await button(page, "Ir al episodio 2").click();
  await expect(heading(page, second.title_en)).toBeVisible();
  await button(page, "Volver").click();
  await expect(page.getByRole("img", { name: /^Racha: [12] día/ })).toBeVisible();
});
