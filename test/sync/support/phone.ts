import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { Failure } from "@/data/failure";
import type { Backend } from "@/services/backend";
import type { Billing } from "@/services/billing";
import { createMedia } from "@/services/media";
import type { Services } from "@/services/services";
import type { Connection } from "@/services/surroundings";
import { selectIdentity, selectSessionStatus } from "@/state/session/selectors";
import { signIn, signOut } from "@/state/session/thunks";
import { startApp } from "@/state/startApp";
import { createStore } from "@/state/store";
import { selectWaiting } from "@/state/sync/selectors";
import { syncNow } from "@/state/sync/thunks";
import type { AppThunk } from "@/state/thunk";

import { filesOn, newDisk, storageOn, type Step } from "./disk";
import { backendOver, mediaStoreOver, type Travel } from "./network";
import { newBrowser, newRun } from "./windows";
import { LATENCY_MS, type World } from "./world";

export const never = () => new Promise<never>(() => {});
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The app's real store, outbox and storage, on a disk and a network that a test controls. */
export class Phone {
  disk = newDisk();
  /** The name of every request that left the phone. */
  requests: string[] = [];
  /** How many of the next replies never arrive. */
  repliesToLose = 0;
  /** How many more disk and network operations the app lives for. */
  fuse = Infinity;
  latencyOf = (_request: string) => LATENCY_MS;
  isInApp = (_key: string) => false;
  hasMediaStore = true;
  billing?: Billing;
  store: ReturnType<typeof createStore>;
  services: Services;

  private client: Backend;
  private connection: Connection = "wifi";
  private browser = newBrowser();
  private run = { ...newRun(), isAlive: false };

  constructor(private world: World) {
    this.client = world.server.connect();
  }

  get state() {
    return this.store.getState();
  }

  get isAlive() {
    return this.run.isAlive;
  }

  kill() {
    this.run.isAlive = false;
    this.run.end();
    this.fuse = Infinity;
    this.store?.dispatch((_d, _s, { session }) =>
      session.account?.workers.forEach((w) => w.stop()),
    );
  }

  async launch() {
    this.kill();
    this.run = newRun();
    this.services = this.servicesFor(this.run);
    this.store = createStore(this.services);
    await this.do(startApp());
  }

  /** Starts the app once more on the same disk and sign-in, as a browser's second tab does. */
  async newTab() {
    const { world, disk, browser, client, connection } = this;
    const tab = Object.assign(new Phone(world), { disk, browser, client, connection });
    await tab.launch();
    await world.wait(1_000);
    return tab;
  }

  connect(connection: Connection) {
    this.connection = connection;
    this.run.onConnection(connection);
  }

  /** Gives the thunk's result, or undefined if the app was killed first. */
  async do<T>(thunk: AppThunk<Promise<T>>): Promise<T | undefined> {
    let isOver = false;
    const result = this.store.dispatch(thunk);
    void Promise.allSettled([result]).then(() => (isOver = true));
    await this.world.until(() => isOver || !this.isAlive);
    // Other tabs hear of it before a person can turn to them.
    if (!(await this.services.windows.isAlone())) await this.world.wait(LATENCY_MS);
    return isOver ? result : undefined;
  }

  async signIn(login: { uid: string; email: string; password: string }) {
    if (!this.isAlive) await this.launch();
    await this.do(signOut());
    if (this.isAlive) assert.ok(!(await this.do(signIn(login))));
    await this.world.until(() => !this.isAlive || selectIdentity(this.state)?.uid === login.uid);
  }

  /** Waits until nothing is waiting or on its way. */
  async settle() {
    let quietFor = 0;
    await this.world.until(() => {
      const { changes, takes } = selectWaiting(this.state);
      const isBusy = this.run.travelling + changes + takes > 0;
      quietFor = isBusy || selectSessionStatus(this.state) === "loading" ? 0 : quietFor + 1;
      return quietFor > 2;
    });
  }

  async sync() {
    this.store.dispatch(syncNow());
    await this.settle();
  }

  private servicesFor(run: Phone["run"]): Services {
    const step: Step = async (operation) => {
      if (run.isAlive && this.fuse-- <= 0) this.kill();
      return run.isAlive ? operation() : never();
    };
    const cross = async (ms: number, isLost = () => false) => {
      await pause(ms);
      if (await step(() => this.connection === "none" || isLost())) throw new Failure("offline");
    };
    const travel: Travel = async (name, request) => {
      await step(() => this.requests.push(name));
      run.travelling++;
      try {
        await cross(this.latencyOf(name));
        const reply = await request();
        await cross(LATENCY_MS, () => this.repliesToLose > 0 && this.repliesToLose-- > 0);
        return reply;
      } finally {
        run.travelling--;
      }
    };
    const files = filesOn(this.disk, step);
    const mediaStore = this.hasMediaStore ? mediaStoreOver(travel, this.world, files) : undefined;
    const assets = { has: this.isInApp, uri: async (key) => `app:///${key}`, bytes: never };
    return {
      backend: backendOver(travel, this.world, this.client),
      storage: storageOn(this.disk, step, () => this.browser.announceSave(run)),
      windows: this.browser.windowsFor(run),
      files,
      media: createMedia(assets, files, mediaStore),
      mediaStore,
      billing: this.billing,
      newId: randomUUID,
      surroundings: {
        watchConnection: (listener) => (run.onConnection = listener)(this.connection),
        watchForeground() {},
        watchMinutes() {},
      },
    };
  }
}
