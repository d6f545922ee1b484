import { screen } from "@testing-library/react-native";

import { speaker } from "../../../../test/jest/phoneAudio";
import { learnerOnPhone, press, renderScreen } from "../../../../test/jest/renderScreen";
import { smallUnit, UNITS } from "../../../../test/sync/support/course";
import { master } from "../../../../test/sync/support/learner";
import { CardsScreen } from "../CardsScreen";

jest.mock("expo-audio", () => jest.requireActual("../../../../test/jest/phoneAudio"));
jest.useFakeTimers();

const [unit] = UNITS;
const [line] = unit.lines;

/** The first card is «Hello», which has no clip of its own. Its line has since been reworded. */
async function openCards(text_en) {
  const { world, phone } = await learnerOnPhone();
  await master(phone, unit, line);
  const words = [100, 300].map((start_ms) => ({ start_ms, end_ms: start_ms + 100 }));
  const reworded = { ...line, text_en, words: [], coach_timing: { ...line.coach_timing, words } };
  world.units[0] = smallUnit(1, { revision: 2, lines: [reworded, unit.lines[1]] });
  await phone.sync();
  await renderScreen(phone, CardsScreen);
}

test("a word without a clip is cut from where it stands in its line", async () => {
  const seekTo = jest.spyOn(speaker, "seekTo");
  await openCards("Oh, hello!");
  await press("Escuchar «Hello»");
  expect(speaker).toMatchObject({ source: `file:///store/${line.coach_audio_url}`, paused: true });
  expect(seekTo.mock.lastCall?.[0]).toBeCloseTo(0.26);
  expect(speaker.currentTime).toBeCloseTo(0.44, 1);
});

test("a word that has left its line plays no other, and can still be reviewed", async () => {
  await openCards("Hi there!");
  expect(screen.getByText("Audio no disponible")).toBeVisible();
  await press("Ver respuesta");
  await press(/^Bien/);
  expect(screen.getByText("2/2")).toBeVisible();
});
