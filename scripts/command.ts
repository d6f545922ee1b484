import path from "node:path";

import { z } from "zod";

/** Something that the command's user can mend. */
export class CommandError extends Error {}

/** Shows a CommandError as plain text, and keeps stack traces for faults of the code. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
}

/** Where the command was typed. npm itself runs every script in the project's root. */
export const USER_FOLDER = process.env.INIT_CWD ?? process.cwd();

export const pathArgument = z
  .string()
  .refine((argument) => !argument.startsWith("-"))
  .transform((argument) => path.resolve(USER_FOLDER, argument));

export function readArguments<Arguments>(schema: z.ZodType<Arguments>, usage: string): Arguments {
  const parsed = schema.safeParse(process.argv.slice(2));
  if (!parsed.success) throw new CommandError(`Usage: ${usage}`);
  return parsed.data;
}
