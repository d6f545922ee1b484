import { LOOPBACK } from "../../dev/stack/addresses";
import { fromRoot, testPorts } from "../../dev/stack/environment";
import type { Stack } from "../../dev/stack/stack";

const ports = testPorts();

export const testStack: Stack = {
  ports,
  host: LOOPBACK,
  folder: fromRoot(`artifacts/stack-${ports.app}`),
  keepsData: false,
};
