import { useLocalSearchParams } from "expo-router";
import { InviteScreen } from "../../components/Invites/InviteScreen";

export default function InviteRoute() {
  const { code, host } = useLocalSearchParams<{
    code: string;
    host?: string;
  }>();
  return <InviteScreen code={code} namedHost={host} />;
}
