import { useLocalSearchParams } from "expo-router";
import { DmScreen } from "./DmScreen";

export function DmRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <DmScreen key={conversationId} conversationId={conversationId} />;
}
