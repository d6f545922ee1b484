import { act, screen } from "@testing-library/react-native";

import { selectPreferences } from "@/state/device/slice";
import { choosePlacement } from "@/state/learner/thunks";

import { learnerOnPhone, press, renderScreen, wait } from "../../../../test/jest/renderScreen";
import { UNITS } from "../../../../test/sync/support/course";
import { perform } from "../../../../test/sync/support/learner";
import { DownloadRow } from "../DownloadRow";
import { WaitingNotice } from "../WaitingNotice";

// The queue of files moves on in microtasks.
jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

const StoryRow = () => <DownloadRow unitIds={UNITS.map(({ id }) => id)} />;

const makeChange = (phone) =>
  act(async () => void phone.store.dispatch(choosePlacement("knows_some")));

describe("a story's row", () => {
  test("waits for Wi-Fi, and going ahead leaves the setting on", async () => {
    const { phone } = await learnerOnPhone();
    phone.connect("cellular");
    await renderScreen(phone, StoryRow);
    await press(/^Descargar historia/);
    expect(screen.getByText("Esperando Wi-Fi")).toBeVisible();
    // Two units of 500 bytes: the third is behind the paywall.
    expect(screen.getByText("Faltan 1 kB")).toBeVisible();

    await press("Usar datos móviles");
    expect(screen.getByText("Disponible sin conexión")).toBeVisible();
    expect(selectPreferences(phone.state).wifiOnly).toBe(true);
  });

  test("says that the disk is full, and finishes once there is room", async () => {
    const { phone } = await learnerOnPhone();
    phone.disk.hasRoomFor = (name) => !name.startsWith("store/");
    await renderScreen(phone, StoryRow);
    await press(/^Descargar historia/);
    expect(screen.getByText(/^No queda espacio/)).toBeVisible();

    phone.disk.hasRoomFor = () => true;
    await press("Reintentar");
    expect(screen.getByText("Disponible sin conexión")).toBeVisible();
  });
});

describe("the waiting notice", () => {
  test("keeps quiet while a change is on its way, unless that takes long", async () => {
    const { phone } = await learnerOnPhone();
    phone.latencyOf = () => 30_000;
    await renderScreen(phone, WaitingNotice);
    await makeChange(phone);
    await wait(10_000);
    expect(screen.queryByText(/por enviar/)).toBeNull();
    await wait(10_000);
    expect(screen.getByText(/por enviar: tu progreso\./)).toBeVisible();
    await wait(30_000);
    expect(screen.queryByText(/por enviar/)).toBeNull();
  });

  test("shows a refused change until a retry gets it through", async () => {
    const { world, phone } = await learnerOnPhone();
    world.server.refuses = () => true;
    await renderScreen(phone, WaitingNotice);
    await makeChange(phone);
    await wait(10_000);
    expect(screen.getByText(/^El servidor no aceptó un cambio/)).toBeVisible();

    world.server.refuses = () => false;
    await press("Reintentar");
    expect(screen.queryByText(/^El servidor no aceptó/)).toBeNull();
    expect(await world.server.recordsOf("ana", "users")).toMatchObject([
      { placement: "knows_some" },
    ]);
  });

  test("promises no upload in an app without a MediaStore", async () => {
    const { phone } = await learnerOnPhone({ hasMediaStore: false });
    await phone.do(perform(UNITS[0]));
    await phone.settle();
    phone.connect("none");
    await renderScreen(phone, WaitingNotice);
    expect(screen.getByText("Sin conexión")).toBeVisible();
    expect(screen.queryByText(/actuación/)).toBeNull();
  });

  test("warns when progress cannot be saved on the device", async () => {
    const { phone } = await learnerOnPhone();
    phone.disk.hasRoomFor = () => false;
    await renderScreen(phone, WaitingNotice);
    await makeChange(phone);
    expect(screen.getByText(/^Tu dispositivo está lleno/)).toBeVisible();
  });
});
