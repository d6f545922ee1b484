import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";

import { createCommands } from "./commands";

const commands = createCommands();

const USAGE = [
  "Usage: npm run operator -- --project PROJECT_ID COMMAND",
  ...Array.from(
    commands,
    ([name, { parameters, purpose }]) =>
      `  ${[name, ...parameters].join(" ").padEnd(24)}${purpose}`,
  ),
].join("\n");

async function main() {
  const { values, positionals } = parseArgs({
    options: { project: { type: "string" }, help: { type: "boolean", short: "h" } },
    allowPositionals: true,
  });
  if (values.help) return USAGE;
  const [name = "", ...args] = positionals;
  const command = commands.get(name);
  // The project has no default, so that no command reaches the live one by accident.
  if (!values.project || command?.parameters.length !== args.length) throw new Error(USAGE);
  initializeApp({ projectId: values.project });
  return command.run(...args);
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
