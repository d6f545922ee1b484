import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Button, Sheet, Text } from "@/components/ui";
import { createObservable } from "@/services/observable";

import { TEST_PRICE, type PaymentStatus } from "./testBilling";

const openPayment = createObservable<{ end: (status: PaymentStatus) => void } | null>(null);

/** Opens the sheet, and gives the outcome that was chosen on it. */
export const askWithPaymentSheet = () =>
  new Promise<PaymentStatus>((end) => openPayment.set({ end })).finally(() =>
    openPayment.set(null),
  );

/** Takes the place of the store's own sheet, and like it lies outside the app. */
export function PaymentSheet() {
  const payment = useSyncExternalStore(openPayment.subscribe, openPayment.get);
  if (!payment) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet
        title="Pago de prueba"
        onClose={() => payment.end("cancelled")}
        footer={
          <>
            <Button label="Aprobar el pago" onPress={() => payment.end("paid")} />
            <Button tone="soft" label="Dejar pendiente" onPress={() => payment.end("pending")} />
            <Button tone="soft" label="Rechazar el pago" onPress={() => payment.end("refused")} />
            <Button tone="soft" label="Cancelar el pago" onPress={() => payment.end("cancelled")} />
          </>
        }
      >
        <Text variant="strong">Tu Turno, curso completo: {TEST_PRICE}</Text>
        <Text color="muted">No se cobra nada. Elige cómo responde la tienda.</Text>
      </Sheet>
    </SafeAreaProvider>
  );
}
