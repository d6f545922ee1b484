import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Provider } from "react-redux";

import "@/i18n";
import { ServicesProvider } from "@/state/hooks";
import { createPreviewStore } from "@/state/previewStore";

import course from "../../../../content/built/course.json";
import { LessonScreen } from "../LessonScreen";

const Stack = createNativeStackNavigator();
const Perform = () => <Text>Perform</Text>;

const [shipped] = course.drafts;

/** The least that an editor can publish: no chunks, words, notes or exercises. */
const bareLine = {
  ...shipped.lines.find(({ text_en }) => text_en === "I'm a student."),
  coach_audio_url: "course/coach.wav",
  character_audio_url: "course/character.wav",
  grammar_note_es: "",
  pronunciation_note_es: "",
  grammar_video_url: null,
  pattern: [],
  chunks: [],
  chunk_clips: [],
  words: [],
  exercises: [],
};

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(50);
}

/** What the scorer answers. Each word is a mark, or a mark and its slip. */
export const heard = (score, ...words) => ({
  score,
  transcript: "",
  words: words.map((word, i) => {
    const [mark, slip = null] = word.split(" ");
    return { mark, slip, span: { start_ms: 200 * i, end_ms: 200 * (i + 1) } };
  }),
  weakest: words.every((word) => word === "clear")
    ? null
    : words.findIndex((word) => word !== "clear"),
});

/** Opens the first of the given lines in a real store whose scorer the test answers for. */
export async function openLesson(...changes) {
  const lines = changes.map((change, i) => ({
    ...bareLine,
    id: `line${i}`,
    order: i + 1,
    ...change,
  }));
  const unit = { ...shipped, status: "published", lines };
  const scorer = jest.fn();
  let ids = 0;
  const services = {
    backend: {
      remoteFor: () => ({ call: async (_name, take) => take.warm ?? scorer(take.range) }),
    },
    files: { write: jest.fn(), remove: jest.fn(), readBytes: async () => new Uint8Array() },
    media: { source: async (key) => key },
    newId: () => `take${++ids}`,
  };
  const editor = { uid: "editor", email: "editor@example.com" };
  const { store } = createPreviewStore(services, {
    editor,
    unit,
    catalog: { ...course, units: [] },
  });

  render(
    <ServicesProvider value={services}>
      <Provider store={store}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Lesson"
              component={LessonScreen}
              initialParams={{ unitId: unit.id, lineId: "line0" }}
            />
            <Stack.Screen name="Perform" component={Perform} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesProvider>,
  );
  await wait(50);

  async function speak(result) {
    scorer.mockReturnValueOnce(result);
    await press("Grabar");
    await wait(800);
    await press("Grabar: terminar");
    await wait(200);
  }
  return { scorer, speak };
}
