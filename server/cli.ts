import { Command } from "commander";

import { adminCommand } from "./admin/command";
import { serve } from "./serve";

const program = new Command("health-data");

program
  .command("demo")
  .description("run the backend with a sample district")
  .option("--lan", "let phones on this network connect")
  .action(({ lan }: { lan?: boolean }) => serve({ demo: true, lan }));

program
  .command("server")
  .description("run the backend")
  .action(() => serve({}));

program.addCommand(adminCommand());

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause
    ? `${error.message}\n${describe(error.cause)}`
    : error.message;
}

program.parseAsync().catch((error: unknown) => {
  console.error(describe(error));
  process.exitCode = 1;
});
