import { CourseError } from "./source/mistake";

/** Shows a writer's mistakes as a plain list, and keeps stack traces for faults of the code. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CourseError ? error.message : error);
    process.exitCode = 1;
  }
}
