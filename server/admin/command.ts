import path from "node:path";

import { Argument, Command, InvalidArgumentError } from "commander";

import { isRealDay } from "@shared/rules/days";

import { ADMIN } from "../services/users";
import { addUser, type NewUser, resetPassword, setDisabled } from "./accounts";
import { assignForm } from "./assignments";
import { type AdminClient, createClient } from "./client";
import {
  exportEventsCsv,
  type ExportOptions,
  exportValuesCsv,
} from "./export-csv";
import { importFile } from "./import-file";
import { LISTINGS } from "./listings";

/** npm runs scripts in the project's root; a path means the folder where the command was typed. */
const filePath = (text: string): string =>
  path.resolve(process.env.INIT_CWD ?? "", text);

function realDay(text: string): string {
  if (!isRealDay(text))
    throw new InvalidArgumentError("Write a day as yyyy-mm-dd.");
  return text;
}

const withExportOptions = (command: Command): Command =>
  command
    .requiredOption("--out <file>", "the CSV file to write", filePath)
    .option("--unit <unit>", "only this unit and those below it")
    .option("--from <day>", "the first day, as yyyy-mm-dd", realDay)
    .option("--to <day>", "the last day", realDay);

export function adminCommand(): Command {
  const admin = new Command("admin")
    .description(
      "Manage a running backend. The password is read from ADMIN_PASSWORD. Name a unit by its id, code or name, and a form by its id or name.",
    )
    .option(
      "--url <address>",
      "the server",
      `http://127.0.0.1:${process.env.PORT || 8080}`,
    )
    .option("--as <username>", "the administrator to sign in as", ADMIN)
    .configureHelp({ showGlobalOptions: true });

  async function run(
    job: (client: AdminClient) => Promise<string[]>,
  ): Promise<void> {
    const { url, as } = admin.opts<{ url: string; as: string }>();
    const password = process.env.ADMIN_PASSWORD;
    if (!password)
      throw new Error("Set ADMIN_PASSWORD to the administrator's password.");
    console.log(
      (await job(createClient({ url, username: as, password }))).join("\n"),
    );
  }

  admin
    .command("import")
    .description(
      "import a DHIS2 JSON file: metadata, or values, completions and events",
    )
    .argument("<file>", "the file", filePath)
    .action((file: string) => run((client) => importFile(client, file)));

  admin
    .command("list")
    .description("show ids and names")
    .addArgument(new Argument("<what>").choices(Object.keys(LISTINGS)))
    .action((what: keyof typeof LISTINGS) => run(LISTINGS[what]));

  admin
    .command("assign <form>")
    .description("let units report a data set or program")
    .requiredOption("--unit <units...>", "the units")
    .option("--below", "take the lowest units below each one in its place")
    .action((form: string, options: { unit: string[]; below?: boolean }) =>
      run((client) => assignForm(client, form, options)),
    );

  admin
    .command("add-user <username>")
    .description("add a user")
    .requiredOption(
      "--unit <units...>",
      "where they work; units below these are included",
    )
    .option("--name <name>", "their full name")
    .option("--phone <number>", "the number that they send SMS from")
    .option("--password <password>", "by default one is made up and shown")
    .option(
      "--authority <authorities...>",
      "DHIS2 authorities, in place of the usual ones",
    )
    .action((username: string, user: NewUser) =>
      run((client) => addUser(client, username, user)),
    );

  admin
    .command("reset-password <username>")
    .description("give a user a new password")
    .option("--password <password>", "by default one is made up and shown")
    .action((username: string, { password }: { password?: string }) =>
      run((client) => resetPassword(client, username, password)),
    );

  admin
    .command("disable-user <username>")
    .description("stop a user from signing in; their data stays")
    .action((username: string) =>
      run((client) => setDisabled(client, username, true)),
    );

  admin
    .command("enable-user <username>")
    .description("let a disabled user sign in again")
    .action((username: string) =>
      run((client) => setDisabled(client, username, false)),
    );

  withExportOptions(admin.command("export-values"))
    .description("write aggregate values as CSV")
    .option("--data-set <form>", "only this data set")
    .action((options: ExportOptions & { dataSet?: string }) =>
      run((client) => exportValuesCsv(client, options)),
    );

  withExportOptions(admin.command("export-events <program>"))
    .description("write a program's events as CSV")
    .action((program: string, options: ExportOptions) =>
      run((client) => exportEventsCsv(client, program, options)),
    );

  return admin;
}
