import { unitOf } from "@/rules/publishingUnit";

import { runCommand } from "../command";
import { assembleAsBuilt } from "./assemble/course";
import { findingsOf, type Finding } from "./audit/findings";
import { CONTENT } from "./paths";
import { readCourse } from "./source/readCourse";
import { scriptOf } from "./speech/script";

function report(findings: Finding[]): void {
  for (const check of new Set(findings.map((finding) => finding.check))) {
    const all = findings.filter((finding) => finding.check === check);
    const failed = all.filter(({ passed }) => !passed);
    console.log(`${check}: ${all.length - failed.length} of ${all.length}`);
    for (const { about } of failed) console.log(`  ${about}`);
  }
}

void runCommand(async () => {
  const source = readCourse(CONTENT);
  const { course } = await assembleAsBuilt(source, CONTENT);
  const lines = course.drafts.flatMap((draft) => unitOf(draft).lines);
  const findings: Finding[] = [];
  for (const [i, written] of source.units.flatMap((unit) => unit.lines).entries()) {
    for await (const finding of findingsOf(lines[i]!, scriptOf(written, source)))
      findings.push(finding);
  }
  report(findings);
});
