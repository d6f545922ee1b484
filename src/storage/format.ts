import { z } from "zod";

import { FORMAT_VERSION, versionSchema } from "@/data/basics";
import type { FileArea } from "@/services/files/fileArea";

const envelopeSchema = z.object({ v: versionSchema, data: z.unknown() });

/** Everything kept on the device says which format it has. */
export const encode = (data: unknown): string => JSON.stringify({ v: FORMAT_VERSION, data });

/** Gives undefined for text that is damaged or of another format, so that the app still starts. */
export function decode<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

/** For copies of the server's data: a file that cannot be read is as good as a missing one. */
export const readSaved = <T>(files: FileArea, path: string, schema: z.ZodType<T>) =>
  files.readText(path).then(
    (text) => decode(text, schema),
    () => undefined,
  );
