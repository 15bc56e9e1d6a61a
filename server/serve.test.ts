import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import example from "../docs/example-metadata.json";
import { type Run, runCli } from "../tests/support/stand-in-process";

const DATA_DIR = mkdtempSync(path.join(tmpdir(), "backend-"));
const runs: Run[] = [];

function start(): Run {
  const run = runCli(["server"], { DATA_DIR, PORT: "0" });
  runs.push(run);
  return run;
}

afterAll(async () => {
  for (const run of runs) run.kill("SIGKILL");
  await Promise.all(runs.map(({ ended }) => ended));
  rmSync(DATA_DIR, { recursive: true });
});

test("keeps a second server out of its folder, and loses nothing when killed", async () => {
  const first = start();
  const password = await first.printed(/(?<=password of admin is )\S+/);
  const call = async (run: Run, resource: string, body?: object) => {
    const reply = await fetch(
      `${await run.printed(/http:\S+/)}/api/${resource}`,
      {
        method: body ? "POST" : "GET",
        headers: {
          Authorization: `Basic ${btoa(`admin:${password}`)}`,
          "Content-Type": "application/json",
        },
        body: JSON.stringify(body),
      },
    );
    return reply.json();
  };
  await call(first, "metadata", example);

  expect(await start().ended).toEqual({
    code: 1,
    output: expect.stringContaining("Another server is using"),
  });

  const value = {
    dataElement: "referrals01",
    orgUnit: "clinic00001",
    period: "202601",
    value: "7",
  };
  await call(first, "dataValueSets", { dataValues: [value] });
  first.kill("SIGKILL");
  await first.ended;

  const second = start();
  expect(
    await call(
      second,
      "dataValueSets?dataSet=monthly0001&orgUnit=clinic00001&period=202601",
    ),
  ).toMatchObject({ dataValues: [value] });
  second.kill("SIGTERM");
  expect(await second.ended).toEqual({
    code: 0,
    output: expect.not.stringContaining("password"),
  });
});
