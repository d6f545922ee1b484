import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "../Sheet";

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Subtítulos" footer={null} onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.getByRole("heading", { name: "Subtítulos" }), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});
