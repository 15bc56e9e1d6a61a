import type { EventRecord } from "@shared/models/event";
import { buildCatalog } from "@shared/rules/catalog";
import { addEvent, editEvent } from "@shared/rules/events/event-page";

import { Interruption } from "@/lib/api/faults";
import { createHttpApi } from "@/lib/api/http-api";
import { fetchMetadata, fetchProfile } from "@/lib/api/metadata-api";
import type { ApiReply, ApiRequest } from "@/lib/api/server-api";
import { openAccountStore } from "@/lib/storage/account-store";
import { openDeviceStore } from "@/lib/storage/device-store";
import { appendToProgram, pageNames } from "@/lib/storage/event-pages";
import { countQueues } from "@/lib/stores/queue";
import { runSync } from "@/lib/sync/run-sync";

import { Hardware } from "../sync/support/hardware";

export const PROGRAM = "prHousehold";
export const NAME = "evHeadName1";

export type Link = (
  request: ApiRequest,
  deliver: () => Promise<ApiReply>,
) => Promise<ApiReply>;

export const broken = () => Promise.reject(new Interruption("unreachable"));

export const onUpload =
  (link: Link): Link =>
  (request, deliver) =>
    request.method === "POST" ? link(request, deliver) : deliver();

let made = 0;

/** The app's real storage and sync for the demo's clerk. `fresh` gives it an empty disk. */
export async function fieldPhones(baseUrl: string) {
  const api = createHttpApi({
    baseUrl,
    username: "clerk",
    password: "demo1234",
  });
  const profile = await fetchProfile(api);
  const catalog = buildCatalog({
    ...(await fetchMetadata(api, profile, () => {})),
    dataSets: [],
  });
  const at = new Date().toISOString();

  return async function fresh() {
    const hardware = new Hardware();
    const open = async () =>
      openAccountStore(
        (await openDeviceStore(hardware.store, hardware.mirror)).disk,
        "clerk",
        (error) => {
          throw error;
        },
      );
    let store = await open();
    const all = async () => {
      const found: (EventRecord & { page: string })[] = [];
      await store.eventPages.scan(
        pageNames(store, PROGRAM),
        ({ events }, page) =>
          found.push(...events.map((event) => ({ ...event, page }))),
      );
      return found;
    };
    const get = async (id: string) =>
      (await all()).find((event) => event.id === id);
    return {
      all,
      get,
      store: () => store,
      unsent: () => countQueues(store).total,
      async restart() {
        store = await open();
      },
      async add(
        values: Record<string, string>,
        more: Partial<EventRecord> = {},
      ) {
        const id = `T${String((made += 1)).padStart(10, "0")}`;
        const event: EventRecord = {
          id,
          program: PROGRAM,
          stage: "psHousehold",
          unit: "ouKisoma001",
          attribute: "HllvX50cXC0",
          date: at.slice(0, 10),
          status: "ACTIVE",
          values,
          ...more,
        };
        await appendToProgram(store, PROGRAM, (page) =>
          addEvent(page, event, at),
        );
        return id;
      },
      async edit(id: string, values: Record<string, string>) {
        await store.eventPages.update((await get(id)).page, (page) =>
          editEvent(page, id, at, (event) => ({ ...event, values })),
        );
      },
      sync: (link: Link = (_, deliver) => deliver(), download = false) =>
        runSync(
          {
            api: {
              request: (request) => link(request, () => api.request(request)),
            },
            store,
            catalog,
            profile,
            timeZone: "UTC",
            now: Date.now,
            onProgress: () => {},
            shouldYield: () => false,
          },
          { upload: "all", download },
        ),
    };
  };
}
