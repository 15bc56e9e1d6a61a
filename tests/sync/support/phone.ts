import { formKey } from "@shared/rules/sheet";
import { enterValue, signForm } from "@shared/rules/sheet-edits";

import { Interruption } from "@/lib/api/faults";
import type { ApiReply, ApiRequest } from "@/lib/api/server-api";
import {
  type AccountStore,
  openAccountStore,
  sheetName,
} from "@/lib/storage/account-store";
import { openDeviceStore } from "@/lib/storage/device-store";
import type { Disk } from "@/lib/storage/disk";
import { countQueues } from "@/lib/stores/queue";
import { runSync, type SyncPlan } from "@/lib/sync/run-sync";

import { CATALOG, keyOf } from "./clinic";
import { DiskError, Hardware } from "./hardware";
import type { SimulatedDhis2 } from "./simulated-dhis2";

/** Stands between phone and server. `deliver` hands the request over, now or later. */
export type Link = (
  request: ApiRequest,
  deliver: (late?: boolean) => ApiReply,
) => ApiReply | Promise<ApiReply>;

export const EVERYTHING: SyncPlan = { upload: "all", download: true };
export const UPLOAD: SyncPlan = { upload: "all", download: false };
export const DOWNLOAD: SyncPlan = { upload: [], download: true };

export const routeOf = ({ method, path }: ApiRequest) => `${method} ${path}`;

/** A link that treats one route specially. */
export const onRoute =
  (route: string, link: Link): Link =>
  (request, deliver) =>
    routeOf(request) === route ? link(request, deliver) : deliver();

/** The app's real storage and sync, on simulated hardware. */
export class Phone {
  user = "ama";
  catalog = CATALOG;
  store: AccountStore;
  /** Of the last sync. */
  requests: ApiRequest[] = [];
  private disk: Disk;

  constructor(
    readonly server: SimulatedDhis2,
    readonly name = "phone",
    readonly hardware = new Hardware(),
  ) {}

  /** Starts the app anew, with nothing but what is on the disk. */
  async start(user = this.user) {
    await this.idle();
    const { hardware } = this;
    hardware.killed = false;
    this.disk = (await openDeviceStore(hardware.store, hardware.mirror)).disk;
    return this.signIn(user);
  }

  async signIn(user: string) {
    this.store = await openAccountStore(this.disk, user, (error) => {
      if (!(error instanceof DiskError)) throw error;
    });
    this.user = user;
    return this;
  }

  /** Waits for caches that are written in the background. */
  async idle() {
    await this.disk?.inTurn(() => {});
  }

  /** A wipe makes the phone forget what it sent, so it counts as another sender. */
  get origin() {
    return `${this.name}/${this.user}/${this.hardware.wipes}`;
  }

  get unsent() {
    return countQueues(this.store).total;
  }

  sheet(form) {
    return this.store.sheets.read(sheetName(form));
  }

  change(form, change) {
    return this.store.sheets.update(sheetName(form), change);
  }

  async cell(form, element: string) {
    const sheet = await this.sheet(form);
    const key = keyOf(element, form.attribute);
    return { value: sheet.values[key] ?? null, pending: sheet.pending[key] };
  }

  enter(form, element: string, value: string | null) {
    const key = keyOf(element, form.attribute);
    return this.change(form, (sheet) =>
      enterValue(sheet, key, {
        value,
        dataSet: form.dataSet,
        over: sheet.values[key] ?? null,
        at: new Date(this.server.now).toISOString(),
      }),
    );
  }

  sign(form, completed: boolean) {
    const at = new Date(this.server.now).toISOString();
    const signature = { completed, date: at.slice(0, 10), by: this.user, at };
    return this.change(form, (sheet) =>
      signForm(sheet, formKey(form), signature),
    );
  }

  sync(link: Link = (_, deliver) => deliver(), plan = EVERYTHING, more = {}) {
    const { server, user } = this;
    this.requests = [];
    const request = async (request: ApiRequest) => {
      if (this.hardware.killed) throw new Interruption("cancelled");
      this.requests.push(request);
      const sender = { user, origin: this.origin, sentAt: server.now };
      return link(request, (late) =>
        server.handle(request, { ...sender, late }),
      );
    };
    const target = {
      api: { request },
      store: this.store,
      catalog: this.catalog,
      profile: {
        id: user,
        username: user,
        displayName: user,
        organisationUnits: [],
        authorities: [],
      },
      timeZone: "UTC",
      now: () => server.now,
      onProgress: () => {},
      shouldYield: () => false,
    };
    return runSync({ ...target, ...more }, plan);
  }
}
