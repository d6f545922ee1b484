import { screen } from "@testing-library/react-native";

import { selectSessionStatus } from "@/state/session/selectors";

import { learnerOnPhone, press, renderScreen } from "../../../../test/jest/renderScreen";
import { UNITS } from "../../../../test/sync/support/course";
import { perform, signedInPhone } from "../../../../test/sync/support/learner";
import { ProfileScreen } from "../ProfileScreen";

jest.mock("expo-audio", () => jest.requireActual("../../../../test/jest/phoneAudio"));
jest.useFakeTimers();

test("without a MediaStore, another device says where a performance is", async () => {
  const setup = { hasMediaStore: false };
  const { world, phone } = await learnerOnPhone(setup);
  await phone.do(perform(UNITS[0]));
  await phone.settle();

  const other = await signedInPhone(world, await world.server.newLogin("ana"), setup);
  await renderScreen(other, ProfileScreen);
  expect(screen.getByText(/Guardada, sin copia en línea$/)).toBeVisible();
  await press("Escuchar «u1»");
  expect(screen.getByText(/^Esta actuación no se ha subido/)).toBeVisible();
});

test("signing out offline asks first, as there is no way back in", async () => {
  const { phone } = await learnerOnPhone();
  phone.connect("none");
  await renderScreen(phone, ProfileScreen);
  await press("Cerrar sesión");
  expect(screen.getByText(/^Necesitarás internet para volver a entrar/)).toBeVisible();
  await press("Cancelar");
  expect(selectSessionStatus(phone.state)).toBe("ready");
});
