import { readFileSync } from "node:fs";

import { isMap, isNode, isSeq, LineCounter, parseDocument, visit, type Document } from "yaml";
import type { z } from "zod";

import { APOSTROPHES } from "@/rules/writtenWords";

import { CourseError, type Flaw, type Mistake, type Path } from "./mistake";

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

const asPlainlyTyped = (text: string) =>
  text.normalize("NFC").replace(APOSTROPHES, "'").replaceAll("\u00a0", " ");

/** Throws a CourseError if the file is not YAML of this shape. */
export function readYaml<Value>(file: string, schema: z.ZodType<Value>): YamlFile<Value> {
  const lineCounter = new LineCounter();
  const mistakeAt = (offset: number, cause: string): Mistake => ({
    file,
    line: lineCounter.linePos(offset).line,
    cause,
  });
  // Editors curl the quotes around a value too, so these are straightened before parsing.
  const typed = new TextDecoder().decode(readFileSync(file)).replace(/[“”]/g, '"');
  const document = parseDocument(typed, { lineCounter, schema: "failsafe", prettyErrors: false });
  // The parser's later errors mostly follow from its first.
  const unreadable = document.errors
    .slice(0, 1)
    .map(({ pos, message }) => mistakeAt(pos[0], message));
  visit(document, {
    Scalar(_, scalar) {
      scalar.value = asPlainlyTyped(String(scalar.value ?? ""));
    },
    Alias(_, alias) {
      unreadable.push(mistakeAt(alias.range?.[0] ?? 0, "text that starts with * needs quotes"));
    },
  });
  if (unreadable.length > 0) throw new CourseError(unreadable);

  const locate = (flaws: Iterable<Flaw>) =>
    Array.from(flaws, ({ at, cause }) => mistakeAt(offsetOf(document, at), cause));
  const parsed = schema.safeParse(document.toJS(), { error: wording });
  if (!parsed.success) throw new CourseError(locate(parsed.error.issues.flatMap(flawsOf)));
  return { value: parsed.data, locate };
}
