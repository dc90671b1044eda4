import { useLocalSearchParams } from "expo-router";
import { DmScreen } from "../../../../components/Dms/DmScreen";

export default function DmRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <DmScreen key={conversationId} conversationId={conversationId} />;
}
