import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { decodeWav, encodeWav } from "@/audio/wav";
import { Week } from "@/components/profile/Week";
import { ServicesProvider } from "@/state/hooks";
import { selectPerformances } from "@/state/performances/selectors";
import { loadPerformanceFile } from "@/state/performances/thunks";

import { phone as hardware, speaker } from "../../../test/jest/phoneAudio";
import { learnerOnPhone, press, wait } from "../../../test/jest/renderScreen";
import { UNITS } from "../../../test/sync/support/course";
import { master } from "../../../test/sync/support/learner";
import { CrashBoundary } from "../CrashBoundary";
import { Root } from "../Root";

jest.mock("expo-audio", () => jest.requireActual("../../../test/jest/phoneAudio"));
jest.mock("expo-video", () => ({}));
jest.mock("@/services/files", () => ({ files: { uri: async (path) => path } }));
jest.mock("@/components/profile/Week", () => ({ Week: jest.fn() }));
jest.useFakeTimers();

const [unit] = UNITS;
const NOTCHED = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

async function openApp(masteredLines) {
  const { phone } = await learnerOnPhone();
  hardware.heard.length = 0;
  for (const line of masteredLines) await master(phone, unit, line);
  Object.assign(phone.services.media, {
    source: async (key) => key,
    bytes: async () => encodeWav(new Int16Array(16_000).fill(7)),
  });
  render(
    <ServicesProvider value={phone.services}>
      <Provider store={phone.store}>
        <SafeAreaProvider initialMetrics={NOTCHED}>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </SafeAreaProvider>
      </Provider>
    </ServicesProvider>,
  );
  await wait(500);
  await press(/^Desde cero/);
  return phone;
}

async function pass(seconds) {
  for (let tenth = 0; tenth < seconds * 10; tenth++) await wait(100);
}

test("a lesson that is rendered ahead neither sounds nor saves a place until it opens", async () => {
  const phone = await openApp([]);
  await press(/^1\. /);
  await press("Saltar la presentación");
  await press("Volver");
  await pass(1);
  expect(screen.queryByText("Desglosar")).toBeNull();
  expect(screen.getByText("Desglosar", { includeHiddenElements: true })).toBeTruthy();
  expect(hardware.heard).toEqual([]);
  expect(phone.state.learner.places).toEqual({});

  await press(/^Continuar/);
  await pass(0.5);
  expect(hardware.heard).toEqual([unit.lines[0].character_audio_url]);
  expect(phone.state.learner.places[unit.id].stage).toBe("lesson");
  await press("Practicar");
  expect(hardware.heard.at(-1)).toBe(unit.lines[0].coach_audio_url);
  expect(phone.state.learner.places[unit.id].stage).toBe("drill");
}, 120_000);

test("a fault in a screen that is rendered ahead shows only when that screen opens", async () => {
  const complaints = jest.spyOn(console, "error").mockImplementation();
  jest.mocked(Week).mockImplementation(() => {
    throw new Error("broken");
  });
  await openApp([]);
  await pass(1);
  await press("Perfil");
  expect(screen.getByText("Algo salió mal")).toBeVisible();
  await press("Reintentar");
  await pass(1);
  expect(screen.getByRole("button", { name: "Perfil" })).toBeVisible();
  jest.mocked(Week).mockReset();
  complaints.mockRestore();
}, 120_000);

test("the phone's own navigators and audio lead from the map to a saved performance", async () => {
  const phone = await openApp(unit.lines);
  await press(/^1\. /);
  await press("Escuchar el diálogo");
  expect(hardware.heard).toEqual([unit.dialogue_audio_url]);
  await press("Cerrar");
  await press("Actuar");

  fireEvent.press(screen.getByRole("button", { name: /^Ben/ }));
  await pass(0.3);
  // A call pauses the player.
  await act(async () => speaker.pause());
  await pass(2);
  expect(screen.queryByText("Tu turno")).toBeNull();

  await press("Seguir la escena");
  await pass(1.5);
  const tapRecord = () =>
    fireEvent(screen.getByRole("button", { name: /^Grabar/ }), "accessibilityTap");
  tapRecord();
  await pass(1.2);
  tapRecord();
  await pass(1);
  await press("Guardar actuación");
  await pass(1);
  expect(screen.getByText("¡Tu primera conversación en inglés!")).toBeVisible();

  const [performance] = selectPerformances(phone.state);
  const path = await phone.do(loadPerformanceFile(performance));
  const samples = decodeWav(await phone.do(() => phone.services.files.readBytes(path)));
  const [anas, mine] = performance.line_times.map((at) =>
    samples.slice(at.start_ms * 16, at.end_ms * 16),
  );
  expect(new Set(anas)).toEqual(new Set([7]));
  expect(Math.max(...mine)).toBeGreaterThan(3000);
}, 120_000);
