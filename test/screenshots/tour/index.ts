import { tourAccount } from "./account";
import { tourCourse } from "./course";
import { tourDownloads } from "./downloads";
import { tourEditor } from "./editor";
import { tourInEnglish } from "./english";
import { tourLesson } from "./lesson";
import { tourPerform } from "./perform";
import { tourSignIn } from "./signIn";
import { touring, type Inspect } from "./stops";

const LEGS = [
  tourSignIn,
  tourCourse,
  tourLesson,
  tourPerform,
  tourDownloads,
  tourAccount,
  tourInEnglish,
  tourEditor,
];

/** Declares the tests that reach each screen and state once, and runs `inspect` at each. */
export function takeTour(inspect: Inspect) {
  const test = touring(inspect);
  test.use({ contextOptions: { reducedMotion: "reduce" } });
  for (const leg of LEGS) leg(test);
}
