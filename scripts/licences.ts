// Writes the app's list of libraries, from the bundles that `npm run check:production` exported.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { format, resolveConfig } from "prettier";
import { z } from "zod";

import { dependencies } from "../package.json";
import { CommandError, runCommand } from "./command";

const EXPORT = "artifacts/production/app";
const OUTPUT = "src/components/settings/libraries.json";

/** Firebase's client packages name the Apache licence without including it; this one has it. */
const APACHE_PACKAGE = "node_modules/firebase-admin";

const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\([cC]\)|©|\d).*$/gm;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .default(""),
});

const read = (...parts: string[]) => readFileSync(path.join(...parts), "utf8");
const sortedSet = (texts: string[]) => [...new Set(texts)].sort();

/** A dependency that is only native code is in no bundle, and ships all the same. */
function shippedFolders(): string[] {
  const bundled = readdirSync(EXPORT, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".js.map"))
    .flatMap((file) => sourceMapSchema.parse(JSON.parse(read(EXPORT, file))).sources)
    .flatMap((source) => source.match(PACKAGE_FOLDER) ?? []);
  return sortedSet([
    ...bundled,
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
}

/** Licence files are wrapped for a terminal, and a phone wraps them its own way. */
const reflowed = (text: string) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");

function libraryIn(folder: string) {
  const { name, license, author } = manifestSchema.parse(JSON.parse(read(folder, "package.json")));
  const text = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => read(folder, file))
    .join("\n\n");
  const notices = sortedSet(text.match(COPYRIGHT_LINE)?.map((line) => line.trim()) ?? [author]);
  const terms = reflowed(text.replace(COPYRIGHT_LINE, ""));
  return { name, licence: license, copyright: notices.join("\n"), terms };
}

type Library = ReturnType<typeof libraryIn>;

/** A licence's terms stand once, as most of its libraries word them. */
function groupOf(licence: string, all: Library[]) {
  const members = all.filter((library) => library.licence === licence);
  const namesWith = (field: keyof Library, value: string) =>
    sortedSet(members.filter((library) => library[field] === value).map(({ name }) => name));
  const borrowed = licence === "Apache-2.0" ? libraryIn(APACHE_PACKAGE).terms : "";
  const [terms = borrowed] = sortedSet(members.flatMap((library) => library.terms || [])).sort(
    (a, b) => namesWith("terms", b).length - namesWith("terms", a).length,
  );
  const holders = [...new Set(members.map(({ copyright }) => copyright))].map((copyright) => ({
    copyright,
    names: namesWith("copyright", copyright),
  }));
  return { licence, holders, terms };
}

void runCommand(async () => {
  if (!existsSync(EXPORT)) throw new CommandError("Run `npm run check:production` first.");
  const libraries = shippedFolders().map(libraryIn);
  const licences = sortedSet(libraries.map(({ licence }) => licence));
  const json = JSON.stringify(licences.map((licence) => groupOf(licence, libraries)));
  writeFileSync(OUTPUT, await format(json, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));
  console.log(`Listed ${libraries.length} libraries in ${OUTPUT}.`);
});
