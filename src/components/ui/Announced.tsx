import { useEffect } from "react";
import { AccessibilityInfo, View, type ViewProps } from "react-native";

type Props = ViewProps & { message: string; urgent?: boolean };

/** Has a screen reader say a result: phones speak `message`, browsers read the content. */
export function Announced({ message, urgent, ...rest }: Props) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <View role={urgent ? "alert" : "status"} {...rest} />;
}
