import path from "node:path";

import { idSchema } from "@/data/basics";
import type { Role } from "@/data/editing";
import { KINDS } from "@/data/material";
import type { MediaStore } from "@/services/mediaStore";

import { accountWithEmail, assignRole } from "../../functions/src/accounts/roles";
import { collection } from "../../functions/src/collections";
import { moveMaterial, ownedBy } from "../../functions/src/course/ownership";
import { publishCourse } from "./publishCourse";

/** `run` answers with what to tell the operator. */
type Command = { parameters: string[]; purpose: string; run(...args: string[]): Promise<string> };

async function editorIdOf(email: string): Promise<string> {
  const account = await accountWithEmail(email);
  if (account.customClaims?.role !== "editor") {
    throw new Error(`${email} is not an editor. Run grant-editor first.`);
  }
  return account.uid;
}

async function giveRole(email: string, role: Role) {
  await assignRole(await accountWithEmail(email), role);
  return `${email} now has the role ${role}.`;
}

async function publishShippedCourse(email: string, mediaStore?: MediaStore) {
  const { written, kept } = await publishCourse({
    builtFolder: path.join(__dirname, "../../content/built"),
    editorId: await editorIdOf(email),
    mediaStore,
  });
  const notes = kept.map((document) => `Left as an editor changed it: ${document}`);
  if (!mediaStore) notes.push("No media was uploaded, as no MediaStore is handed in.");
  return [`Records brought in: ${written.length}`, ...notes].join("\n");
}

async function handOver(source: string, email: string) {
  const editorId = await editorIdOf(email);
  const kind = KINDS.find((name) => source.startsWith(`${name}/`));
  if (kind) {
    const id = idSchema.safeParse(source.slice(kind.length + 1)).data;
    const record = id ? await collection(kind).doc(id).get() : null;
    if (!record?.exists) throw new Error(`There is no ${source}.`);
    await record.ref.update(ownedBy(editorId));
    return `${source} now belongs to ${email}.`;
  }
  const ownerId = source === "unowned" ? null : (await accountWithEmail(source)).uid;
  return `Records handed to ${email}: ${await moveMaterial(ownerId, editorId)}`;
}

export const createCommands = (mediaStore?: MediaStore) =>
  new Map<string, Command>(
    Object.entries({
      "grant-editor": {
        parameters: ["EMAIL"],
        purpose: "Make an account an editor.",
        run: (email: string) => giveRole(email, "editor"),
      },
      "revoke-editor": {
        parameters: ["EMAIL"],
        purpose: "Make an editor a learner again.",
        run: (email: string) => giveRole(email, "learner"),
      },
      "publish-course": {
        parameters: ["EMAIL"],
        purpose: "Publish content/built as this editor's. It overwrites no edit.",
        run: (email: string) => publishShippedCourse(email, mediaStore),
      },
      "hand-over": {
        parameters: ["SOURCE", "EMAIL"],
        purpose: `Give material to this editor. SOURCE is its owner's email, "unowned", or drafts/ID.`,
        run: handOver,
      },
    }),
  );
