import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import "@/i18n";
import { ServicesProvider } from "@/state/hooks";

import { signedInPhone } from "../sync/support/learner";
import type { Phone } from "../sync/support/phone";
import { createServer } from "../sync/support/server";
import { createWorld } from "../sync/support/world";

const Stack = createNativeStackNavigator();

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await wait(500);
}

/** A learner on a simulated phone, whose clock is Jest's fake one. */
export async function learnerOnPhone(setup: Partial<Phone> = {}) {
  const world = createWorld(createServer(), wait);
  const phone = await signedInPhone(world, await world.server.newLogin("ana"), setup);
  return { world, phone };
}

export async function renderScreen(phone: Phone, component) {
  render(
    <ServicesProvider value={phone.services}>
      <Provider store={phone.store}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Screen" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesProvider>,
  );
  await wait(500);
}
