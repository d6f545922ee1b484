import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

import { draftSchema, type Draft } from "@/data/unit";

import { withdrawUnit } from "../../functions/src/course/publishing";
import { fromRoot } from "../../dev/stack/environment";
import { course } from "./course";
import { aStory } from "./drafts";
import { admin } from "./emulators";
import { newAccount, signIn, test as base } from "./fixtures";
import { button } from "./lesson";
import { text } from "./screens";

type Editor = Awaited<ReturnType<typeof newAccount>>;

const ownedBy = (kind: string, { uid }: Editor) =>
  admin.db.collection(kind).where("owner_id", "==", uid).get();

/** Other tests share the course, so all that an `editor` made is taken out of it afterwards. */
export const test = base.extend<{ editor: Editor }>({
  async editor({ page }, provide) {
    const editor = await newAccount({ editor: true });
    await provide(editor);
    await page.context().setOffline(true);
    for (const { id } of (await ownedBy("drafts", editor)).docs) await withdrawUnit(id, editor.uid);
    for (const kind of ["drafts", "characters", "stories"]) {
      await Promise.all((await ownedBy(kind, editor)).docs.map(({ ref }) => ref.delete()));
    }
  },
});

/** Made with ffmpeg. The audio is the course's own "I'm a student." */
export const fixture = (name: string) => fromRoot(`test/fixtures/editor/${name}`);

export const shippedLine = (text_en: string) =>
  course.units[0].lines.find((line) => line.text_en === text_en);

/** Ana and Ben in two finished lines, in a story of their own at the very end of the course. */
export async function seedDraft({ uid }: Editor, fields: Partial<Draft> = {}) {
  const id = randomUUID();
  const lines = ["Hi. Is this seat free?", "I'm a student."].map((said, index) => ({
    ...shippedLine(said),
    id: `${id}_${index}`,
    unit_id: id,
    order: index + 1,
    caption_es: "",
    exercises: [],
  }));
  const draft = draftSchema.parse({
    ...course.units[0],
    id,
    owner_id: uid,
    story_id: id,
    title_en: `Unit ${id.slice(0, 8)}`,
    level: "B2",
    order: 900,
    facts: [],
    relations: [],
    dialogue_audio_url: null,
    dialogue_times: [],
    lines,
    ...fields,
  });
  await admin.db.doc(`stories/${id}`).set(aStory(id, { v: draft.v, owner_id: uid }));
  await admin.db.doc(`drafts/${id}`).set(draft);
  return draft;
}

export const draftOf = async (editor: Editor) =>
  (await ownedBy("drafts", editor)).docs[0]?.data() as Draft;

export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).click();
export const goBack = (page: Page) => button(page, "Volver").click();
export const confirm = (page: Page, name: string) =>
  page.getByRole("dialog", { name: /^¿/ }).getByRole("button", { name, exact: true }).click();
export const publishSwitch = (page: Page) => page.getByRole("switch", { name: /^Publicada/ });
export const untilSaved = (page: Page) => expect(text(page, /^Guardado$/)).toBeVisible();

export async function openEditor(page: Page, editor: Editor) {
  await signIn(page, editor);
  await page.getByRole("tab", { name: "Editor" }).click();
}

export async function openDraft(page: Page, editor: Editor, { title_en }: Draft) {
  await openEditor(page, editor);
  await page.getByRole("button", { name: title_en }).click();
}

export async function publish(page: Page) {
  await publishSwitch(page).click();
  await expect(publishSwitch(page)).toBeChecked({ timeout: 60_000 });
}

export async function upload(
  into: Locator,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = into.page().waitForEvent("filechooser");
  await into.getByRole("button", { name: "Subir archivo" }).click();
  await (await chooser).setFiles(file);
}

/** A learner who has come as far as this unit, and starts each drill at the full line. */
export async function learnerAt({ id }: Draft) {
  const learner = await newAccount({ placement: "knows_some" });
  const reached = { opened_unit_ids: [id], introduced_unit_ids: [id] };
  await admin.db.doc(`users/${learner.uid}`).update(reached);
  return learner;
}
