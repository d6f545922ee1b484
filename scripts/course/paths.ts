import path from "node:path";

export const ROOT = path.resolve(__dirname, "../..");
export const CONTENT = path.join(ROOT, "content");

/** Where the build of a content folder goes. */
export function builtPaths(content: string) {
  const built = path.join(content, "built");
  return {
    course: path.join(built, "course.json"),
    bundled: path.join(built, "bundled.ts"),
    timings: path.join(built, "timings.json"),
    media: path.join(built, "media"),
  };
}

export const mediaPath = (content: string, key: string): string =>
  path.join(builtPaths(content).media, path.basename(key));
