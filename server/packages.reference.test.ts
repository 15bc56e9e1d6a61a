import { profileSchema } from "@shared/models/metadata";
import { buildCatalog } from "@shared/rules/catalog";
import { formLayout } from "@shared/rules/form-layout";
import { assignedDataSets } from "@shared/rules/units";

import { createHttpApi } from "../client/lib/api/http-api";
import { fetchMetadata } from "../client/lib/api/metadata-api";
import {
  describeWithReference,
  readReference,
} from "../tests/support/reference";
import type { StandIn } from "../tests/support/stand-in";
import { startStandIn } from "../tests/support/stand-in-loader";

const read = (file: string) => readReference(`data/${file}`);

let server: StandIn;

/** How many cells each form has, when a new user at this unit downloads it as the app does. */
async function cellsAt(unit: string): Promise<number[]> {
  const account = { username: "tester", password: "password" };
  await server.admin("POST", "metadata", {
    users: [
      { id: "userTester1", ...account, organisationUnits: [{ id: unit }] },
    ],
  });
  const profile = profileSchema.parse(
    (await server.as(account.username, account.password)("GET", "me")).body,
  );
  const catalog = buildCatalog(
    await fetchMetadata(
      createHttpApi({ baseUrl: server.url, ...account }),
      profile,
      () => {},
    ),
  );
  return assignedDataSets(catalog).map(
    (dataSet) => formLayout(catalog, dataSet).inputs.size,
  );
}

describeWithReference("real metadata", () => {
  afterEach(() => server.close());

  test("imports Sierra Leone's metadata and data, and serves Ngelehun's forms", async () => {
    server = await startStandIn({
      metadata: read("sierra-leone/metadata.json"),
    });
    const imported = async (resource: string, file: string) =>
      (await server.admin("POST", resource, read(`sierra-leone/${file}.json`)))
        .body.response.importCount.imported;
    expect(await imported("dataValueSets", "dataValues")).toBe(697);
    expect(
      await imported(
        "completeDataSetRegistrations",
        "completeDataSetRegistrations",
      ),
    ).toBe(3);
    const cells = await cellsAt("DiszpKrYNg8");
    expect(cells.length).toBeGreaterThan(15);
    expect(cells).not.toContain(0);
  });

  test.each(["acute-febrile-illness-2.38", "one-health-amr-2.36"])(
    "imports the package %s, whose forms open once assigned",
    async (name) => {
      const published = read(`packages/${name}.json`);
      server = await startStandIn({
        metadata: {
          organisationUnits: [{ id: "clinic00001", name: "Clinic" }],
        },
      });
      const { body } = await server.admin("POST", "metadata", published);
      expect(body.response.skipped).toContainEqual({
        kind: "programs",
        count: published.programs.length,
        reason: expect.stringContaining("registration"),
      });
      await server.admin("POST", "metadata", {
        dataSets: published.dataSets.map(({ id }) => ({
          id,
          organisationUnits: [{ id: "clinic00001" }],
        })),
      });
      expect(
        (await cellsAt("clinic00001")).filter((count) => count > 0),
      ).toHaveLength(published.dataSets.length);
    },
  );
});
