import { completenessGrid, onlyOutstanding } from "./completion-grid";
import { endedPeriods } from "./due";

jest.mock("./coverage", () => ({ isDownloaded: () => true }));

const dataSet = {
  id: "form",
  periodType: "Monthly",
  timelyDays: 10,
  categoryCombo: "default",
  dataInputPeriods: [],
};
const combo = {
  categories: [{ categoryOptions: [{ id: "option", organisationUnits: [] }] }],
  categoryOptionCombos: [{ id: "all", categoryOptions: ["option"] }],
};
const unit = (path, rest = {}) => {
  const id = path.split("/").at(-1);
  return { id, displayName: id, path, dataSets: [], ...rest };
};

test("200 facilities by 12 periods roll up, counting only the expected reports", () => {
  const facilities = Array.from({ length: 200 }, (_, at) =>
    unit(`/top/${at < 50 ? "east" : "west"}/f${String(at).padStart(3, "0")}`, {
      dataSets: ["form"],
    }),
  );
  facilities[0].closedDate = "2026-06-30";
  facilities[1].dataSets = [];
  const units = [
    unit("/top"),
    unit("/top/east"),
    unit("/top/west"),
    ...facilities,
  ];
  const catalog = {
    organisationUnits: new Map(units.map((each) => [each.id, each])),
    categoryCombos: new Map([["default", combo]]),
  };
  const periods = endedPeriods(dataSet, "2027-01-20", 12);
  // All of the east completes every period on the last timely day for November.
  const completions = Object.fromEntries(
    facilities
      .slice(0, 50)
      .map(({ id }) => [
        id,
        { "form.all": { completed: true, date: "2026-12-10" } },
      ]),
  );
  const progress = new Map(
    periods.map(({ id }) => [id, { completions, started: {} }]),
  );
  const rows = completenessGrid({ catalog, dataSet, periods, progress }, [
    units[0],
  ]);

  const [top, east, closed] = rows;
  expect(top.cells[5].count).toMatchObject({
    expected: 199,
    completed: 49,
    onTime: 0,
  });
  expect(top.cells[10].count).toMatchObject({
    expected: 198,
    completed: 48,
    onTime: 48,
  });
  expect(east.cells[11].count).toMatchObject({ expected: 48, completed: 48 });
  expect(closed.cells.slice(5, 7).map(({ state }) => state)).toEqual([
    "late",
    "notExpected",
  ]);
  const owing = onlyOutstanding(rows).map((row) => row.unit.id);
  expect(owing).toEqual([
    "top",
    "west",
    ...facilities.slice(50).map(({ id }) => id),
  ]);
});
