import { act } from "@testing-library/react-native";

import type { EventRecord } from "@shared/models/event";
import { addEvent, editEvent } from "@shared/rules/events/event-page";

import { appendToProgram } from "@/lib/storage/event-pages";
import { useSessionState } from "@/lib/stores/session";

import {
  freshInstall,
  press,
  see,
  signIn,
  syncAll,
  syncEnded,
  waitFor,
} from "../support/phone";

const event: EventRecord = {
  id: "Event000001",
  program: "prHousehold",
  stage: "psHousehold",
  unit: "ouKisoma001",
  attribute: "HllvX50cXC0",
  date: "2026-04-09",
  status: "ACTIVE",
  values: { evHeadName1: "First" },
};
const AT = "2026-04-10T10:00:00Z";

test("the queue shows a conflict and a deletion, and resolves each", async () => {
  const server = await freshInstall({ today: "2026-04-10", demo: true });
  await signIn("clerk");
  const { store } = useSessionState.getState().session;
  const page = await act(() =>
    appendToProgram(store, event.program, (stored) =>
      addEvent(stored, event, AT),
    ),
  );
  const rename = (evHeadName1: string) =>
    act(() =>
      store.eventPages.update(page, (stored) =>
        editEvent(stored, event.id, AT, (old) => ({
          ...old,
          values: { evHeadName1 },
        })),
      ),
    );
  const names = async () =>
    JSON.stringify(
      (
        await server.admin(
          "GET",
          "tracker/events?program=prHousehold&pageSize=500",
        )
      ).body,
    );
  await syncAll();

  const { body } = await server.admin("GET", `tracker/events/${event.id}`);
  await server.admin("POST", "tracker", {
    events: [
      {
        ...body,
        dataValues: [{ dataElement: "evHeadName1", value: "Theirs" }],
      },
    ],
  });
  await rename("Mine");
  await syncAll();
  await see("Head of household: yours is “Mine”, the server's is “Theirs”");
  await press("Keep mine");
  await waitFor(async () => expect(await names()).toContain("Mine"));
  await syncEnded();

  await server.admin("POST", "tracker?importStrategy=DELETE", {
    events: [{ event: event.id }],
  });
  await rename("Again");
  await syncAll();
  await see("Deleted on the server. Your copy is kept.");
  await press("Send as new");
  await waitFor(async () => expect(await names()).toContain("Again"));
  await syncEnded();
});
