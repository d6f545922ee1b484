import { unitOf } from "@/rules/publishingUnit";

import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { CONTENT } from "../../scripts/course/paths";

export const builtCourse = readBuiltCourse(CONTENT);

/** As learners get them, in course order. */
export const shippedUnits = builtCourse.drafts.map(unitOf).sort((a, b) => a.order - b.order);
