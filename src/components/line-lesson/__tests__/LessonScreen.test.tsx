import { fireEvent, screen } from "@testing-library/react-native";

import { phone, resetPhone, speaker } from "../../../../test/jest/phoneAudio";
import { heard, openLesson, press, wait } from "./lessonRig";

jest.mock("expo-audio", () => jest.requireActual("../../../../test/jest/phoneAudio"));
jest.mock("expo-video", () => ({}));
jest.mock("@/services/files", () => ({ files: { uri: async (path) => path.split("/").at(-1) } }));
jest.useFakeTimers();
beforeEach(() => void resetPhone());

const PERFECT = heard(100, "clear", "clear", "clear");
const MISS = heard(67, "clear", "clear", "missed e_before_s");

const exercise = (type, more) => ({
  id: type,
  type,
  prompt: `Prompt of ${type}`,
  answer: "I'm a student.",
  choices: null,
  alternatives: [],
  audio_url: null,
  audio_timing: null,
  explanation_es: "",
  choice_feedback: [],
  ...more,
});

test("a line with nothing but its audio is mastered, and the last one leads to Perform", async () => {
  const { speak } = await openLesson({});
  await press("Practicar");
  await speak(PERFECT);
  await speak(MISS);
  await press("Continuar");
  expect(screen.getByText("Pronunciación: 100 de 100")).toBeVisible();
  await press("Actuar la conversación");
  expect(screen.getByText("Perform")).toBeVisible();
});

test("a passed chunk advances by itself, keeps its tip in view, and the coach says the next", async () => {
  const { speak, scorer } = await openLesson({ chunks: ["student"] });
  await press("Practicar");
  await speak(heard(100, "polish e_before_s"));
  expect(scorer).toHaveBeenLastCalledWith({ from: 2, to: 3 });
  expect(screen.getByRole("button", { name: "student: se puede pulir" })).toBeVisible();
  phone.heard = [];
  await wait(1200);
  await wait(50);
  expect(screen.getByRole("button", { name: "Oír «I'm»" })).toBeVisible();
  expect(screen.getByText(/^No pongas una «e» antes de student/)).toBeVisible();
  expect(phone.heard).toEqual(["course/coach.wav"]);
});

test("a word is heard from the coach and then from the take, and is drilled alone", async () => {
  const { speak, scorer } = await openLesson({});
  await press("Practicar");
  await speak(MISS);
  phone.heard = [];
  speaker.duration = 3;
  await press("student: no se entendió");
  await wait(2000);
  expect(phone.heard).toEqual(["course/coach.wav", expect.stringMatching(/^take\d/)]);

  await press("Practicar «student»");
  await speak(heard(100, "clear"));
  await wait(1200);
  expect(screen.queryByRole("button", { name: "Continuar" })).toBeNull();
  await speak(PERFECT);
  expect(scorer.mock.calls.flat()).toEqual([null, { from: 2, to: 3 }, null]);
});

test("misses bring the slow version, then the level check, the rebuild and «Omitir»", async () => {
  const { speak, scorer } = await openLesson({});
  await press("Practicar");
  await speak(MISS);
  await speak(null);
  expect(screen.getByText("No te escuchamos, intenta otra vez")).toBeVisible();
  expect(screen.queryByText("Escuchar despacio")).toBeNull();
  await speak(MISS);
  await press("Escuchar despacio");
  expect(speaker.rate).toBeLessThan(1);

  await speak(MISS);
  expect(screen.getByText(/^Te oímos bien/)).toBeVisible();
  await press("Armarla palabra por palabra");
  await press("Siguiente");
  await speak(heard(0, "missed"));
  expect(scorer).toHaveBeenLastCalledWith({ from: 1, to: 2 });
  await press("Volver a la frase");
  await press("Omitir");
  expect(screen.getByText("Esta línea queda para después")).toBeVisible();
});

test("a slow score does not replace that of a later take", async () => {
  const { speak } = await openLesson({});
  await press("Practicar");
  await speak(new Promise((resolve) => setTimeout(resolve, 4000, MISS)));
  await speak(PERFECT);
  await wait(4000);
  expect(screen.getByText("¡Aprobado!")).toBeVisible();
});

test("leaving a step in mid-take drops the take", async () => {
  const { speak, scorer } = await openLesson({});
  await press("Practicar");
  await speak(MISS);
  await press("Grabar");
  await wait(800);
  await press("Practicar «student»");
  await wait(200);
  expect(screen.queryByText(/al terminar/)).toBeNull();
  expect(scorer).toHaveBeenCalledTimes(1);
});

test("speaking and listening are put off without passing, for the next line too", async () => {
  const exercises = [exercise("dictation"), exercise("translation")];
  await openLesson({ exercises }, { exercises });
  await press("Practicar");
  await press("Ahora no puedo hablar");
  await press("Ahora no puedo escuchar");
  fireEvent.changeText(screen.getByLabelText("Tu respuesta"), "i am a student");
  await press("Comprobar");
  await press("Continuar");
  expect(screen.getByText("Ejercicios: 1 de 2")).toBeVisible();

  phone.heard = [];
  await press("Siguiente línea");
  await press("Ir a los ejercicios");
  expect(screen.getByText("Prompt of translation")).toBeVisible();
  expect(phone.heard).toEqual([]);
});

test("a wrong choice says why, and comes back until it is passed", async () => {
  const choice_feedback = [{ choice: "Ana", feedback_es: "Su voz es más aguda." }];
  const voices = exercise("voice_identify", {
    choices: ["Ana", "Ben"],
    answer: "Ben",
    choice_feedback,
  });
  const { speak } = await openLesson({ exercises: [voices] });
  await press("Practicar");
  await speak(PERFECT);
  await press("Continuar");
  expect(phone.heard.at(-1)).toBe("course/character.wav");
  await press("Ana", "radio");
  await press("Comprobar");
  expect(screen.getByText("Su voz es más aguda.")).toBeVisible();
  await press("Intentar de nuevo");
  await press("Ben", "radio");
  await press("Comprobar");
  await press("Continuar");
  expect(screen.getByText("¡Línea dominada!")).toBeVisible();
});

test("a clip that never loads brings a message and a retry", async () => {
  phone.clips = "hang";
  await openLesson({});
  await wait(7900);
  phone.clips = "load";
  await press("Reintentar");
  expect(phone.heard).toEqual(["course/character.wav"]);
});
