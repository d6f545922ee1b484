import { screen } from "@testing-library/react-native";

import { learnerOnPhone, press, renderScreen } from "../../../../test/jest/renderScreen";
import { never } from "../../../../test/sync/support/phone";
import { PaywallScreen } from "../PaywallScreen";

jest.useFakeTimers();

test("nothing is bought without a price, nor twice at once", async () => {
  const billing = {
    getPrice: jest.fn().mockRejectedValueOnce(new Error("No store")).mockResolvedValue("$199.00"),
    buy: jest.fn(never),
    restore: jest.fn(never),
  };
  const { phone } = await learnerOnPhone({ billing });
  await renderScreen(phone, PaywallScreen);
  expect(screen.getByText("1 episodio más")).toBeVisible();
  expect(screen.getByRole("button", { name: "Comprar" })).toBeDisabled();

  await press("Consultar el precio");
  await press("Comprar · $199.00");
  await press("Comprar · $199.00");
  await press("Restaurar compra");
  expect(billing.buy).toHaveBeenCalledTimes(1);
  expect(billing.restore).not.toHaveBeenCalled();
});
