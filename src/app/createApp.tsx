import { preventAutoHideAsync } from "expo-splash-screen";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { i18n } from "@/i18n";
import { createServices, type AppSetup } from "@/services/services";
import { ServicesProvider } from "@/state/hooks";
import { startApp } from "@/state/startApp";
import { createStore } from "@/state/store";
import { Theme } from "@/theme";

import { CrashBoundary } from "./CrashBoundary";
import { Root } from "./Root";

/** Gives the root component for an entry point, which decides what the app talks to. */
export function createApp(setup: AppSetup) {
  void preventAutoHideAsync();
  const services = createServices(setup);
  const store = createStore(services);
  void store.dispatch(startApp());

  return function App() {
    return (
      <ServicesProvider value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <Theme>
                <CrashBoundary>
                  <Root />
                </CrashBoundary>
              </Theme>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesProvider>
    );
  };
}
