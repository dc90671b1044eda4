import type { Trust } from "@bandstand/client/encryption";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import type { Glyph, Intent } from "../../ui";

export const TRUST_LOOKS: Record<Trust, { icon: Glyph; intent: Intent }> = {
  unverified: { icon: LockSimpleIcon, intent: "neutral" },
  verified: { icon: ShieldCheckIcon, intent: "success" },
  changed: { icon: ShieldWarningIcon, intent: "warning" },
};
