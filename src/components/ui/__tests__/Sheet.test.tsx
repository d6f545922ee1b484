import { fireEvent, render, screen } from "@testing-library/react-native";

import { Sheet } from "../Sheet";

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(<Sheet title="Subtítulos" footer={null} onClose={onClose} />);
  fireEvent(screen.getByRole("heading", { name: "Subtítulos" }), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});
