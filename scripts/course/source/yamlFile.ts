import {
  isMap,
  isNode,
  isSeq,
  LineCounter,
  parseDocument,
  visit,
  type Document,
  type Node,
} from "yaml";
import type { z } from "zod";

import { APOSTROPHES } from "@/rules/writtenWords";

import { InputError, readText, type Mistake } from "../../input";
import type { Flaw, Path } from "./flaw";

type YamlFile<Value> = {
  value: Value;
  locate: (flaws: Iterable<Flaw>) => Mistake[];
};

const KINDS: Record<string, string> = {
  string: "text (write it as a >- block if it has a colon)",
  array: "a list",
  object: "`key: value` pairs",
  record: "`key: value` pairs",
};

const wording: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return "is missing";
  if (issue.code === "invalid_type") return `must be ${KINDS[issue.expected] ?? issue.expected}`;
  if (issue.code === "invalid_value") return `must be one of ${issue.values.join(", ")}`;
  if (issue.code === "invalid_union") return "is not a known one";
  return undefined;
};

function flawsOf(issue: z.core.$ZodIssue): Flaw[] {
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((key) => ({ at: [...issue.path, key], cause: `unknown key "${key}"` }));
  }
  const field = issue.path.findLast((step) => typeof step === "string") ?? "the file";
  return [{ at: issue.path, cause: `${field}: ${issue.message}` }];
}

/** Where the path ends, or where it breaks off if the rest of it is missing. */
function offsetOf(document: Document, at: Path): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const step of at) {
    const pair = isMap(node) ? node.items.find(({ key }) => String(key) === step) : undefined;
    const start = isSeq(node) ? node.items[Number(step)] : pair?.key;
    if (!isNode(start)) break;
    offset = start.range?.[0] ?? offset;
    node = pair ? pair.value : start;
  }
  return offset;
}

/** Undoes what word processors and keyboards do to the marks that YAML is built from. */
const asPlainlyTyped = (text: string) =>
  text.normalize("NFC").replace(/[“”]/g, '"').replaceAll("\u00a0", " ");

/** Where YAML takes a part of a writer's text for its own syntax, and would drop it. */
function lostTextIn(document: Document): [offset: number, cause: string][] {
  const found: [number, string][] = [];
  const report = ({ range }: Node, what: string) =>
    void found.push([range?.[0] ?? 0, `text ${what} needs quotes`]);
  visit(document, {
    Alias: (_, alias) => report(alias, "that starts with *"),
    Scalar(_, scalar) {
      if (scalar.tag?.startsWith("!")) report(scalar, "that starts with !");
      if (scalar.type === "PLAIN" && /^\d/.test(scalar.comment ?? "")) report(scalar, "with a #");
    },
  });
  return found;
}

/** Throws an InputError if the file is not YAML of this shape. */
export function readYaml<Value>(file: string, schema: z.ZodType<Value>): YamlFile<Value> {
  const lineCounter = new LineCounter();
  const mistakeAt = (offset: number, cause: string): Mistake => ({
    file,
    line: lineCounter.linePos(offset).line,
    cause,
  });
  const typed = asPlainlyTyped(readText(file));
  const document = parseDocument(typed, { lineCounter, schema: "failsafe", prettyErrors: false });
  const unreadable = [
    // The parser's later errors mostly follow from its first.
    ...document.errors.slice(0, 1).map(({ pos, message }) => mistakeAt(pos[0], message)),
    ...lostTextIn(document).map((lost) => mistakeAt(...lost)),
  ];
  if (unreadable.length > 0) throw new InputError(...unreadable);
  // Only after parsing, since a straight apostrophe would open or close a quoted value.
  visit(document, {
    Scalar(_, scalar) {
      scalar.value = String(scalar.value ?? "").replace(APOSTROPHES, "'");
    },
  });

  const locate = (flaws: Iterable<Flaw>) =>
    Array.from(flaws, ({ at, cause }) => mistakeAt(offsetOf(document, at), cause));
  const parsed = schema.safeParse(document.toJS(), { error: wording });
  if (!parsed.success) throw new InputError(...locate(parsed.error.issues.flatMap(flawsOf)));
  return { value: parsed.data, locate };
}
