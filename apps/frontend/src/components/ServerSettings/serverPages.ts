import type { Permission } from "@bandstand/protocol";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { GavelIcon } from "phosphor-react-native/src/icons/Gavel";
import { GifIcon } from "phosphor-react-native/src/icons/Gif";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { TicketIcon } from "phosphor-react-native/src/icons/Ticket";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ComponentType } from "react";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import type { Glyph } from "../../ui";
import { EmojiSettings, GifSettings } from "../Art/LibrarySettings";
import { StickerSettings } from "../Art/StickerSettings";
import { AuditLogPage } from "../Moderation/AuditLogPage";
import { BansPage } from "../Moderation/BansPage";
import { ReportsPage } from "../Moderation/ReportsPage";
import { SafetyPage } from "../Moderation/SafetyPage";
import { isStaff } from "../Roles/powers";
import { RolesPage } from "../Roles/RolesPage";
import { ChannelsPage } from "./ChannelsPage";
import { InvitesPage } from "./InvitesPage";
import { MembersPage } from "./MembersPage";
import { OverviewPage } from "./OverviewPage";
import type { ServerPageProps } from "./page.types";

export const PAGE_GROUPS = ["server", "people", "moderation", "art"] as const;

interface ServerPage {
  /** The last part of its address. */
  id: string;
  title: () => string;
  icon: Glyph;
  isFor: (server: JoinedServer) => boolean;
  Page: ComponentType<ServerPageProps>;
}

const holdersOf = (permission: Permission) => (server: JoinedServer) =>
  server.can(permission);

export const SERVER_PAGES: Record<(typeof PAGE_GROUPS)[number], ServerPage[]> =
  {
    server: [
      {
        id: "overview",
        title: () => t("community:pages.overview"),
        icon: InfoIcon,
        isFor: holdersOf("manageChannels"),
        Page: OverviewPage,
      },
      {
        id: "channels",
        title: () => t("community:pages.channels"),
        icon: HashIcon,
        isFor: (server) =>
          server.can("manageChannels") ||
          server.channels.some((channel) => server.can("manageRoles", channel)),
        Page: ChannelsPage,
      },
    ],
    people: [
      {
        id: "members",
        title: () => t("community:pages.members"),
        icon: UsersIcon,
        isFor: isStaff,
        Page: MembersPage,
      },
      {
        id: "roles",
        title: () => t("community:pages.roles"),
        icon: TagIcon,
        isFor: holdersOf("manageRoles"),
        Page: RolesPage,
      },
      {
        id: "invites",
        title: () => t("community:pages.invites"),
        icon: TicketIcon,
        isFor: holdersOf("manageChannels"),
        Page: InvitesPage,
      },
    ],
    moderation: [
      {
        id: "reports",
        title: () => t("community:pages.reports"),
        icon: FlagIcon,
        isFor: holdersOf("kick"),
        Page: ReportsPage,
      },
      {
        id: "safety",
        title: () => t("community:pages.safety"),
        icon: ShieldCheckIcon,
        isFor: holdersOf("kick"),
        Page: SafetyPage,
      },
      {
        id: "bans",
        title: () => t("community:pages.bans"),
        icon: GavelIcon,
        isFor: holdersOf("kick"),
        Page: BansPage,
      },
      {
        id: "audit-log",
        title: () => t("community:pages.audit"),
        icon: ClipboardTextIcon,
        isFor: isStaff,
        Page: AuditLogPage,
      },
    ],
    art: [
      {
        id: "emoji",
        title: () => t("media:emoji.title"),
        icon: SmileyIcon,
        isFor: holdersOf("manageChannels"),
        Page: EmojiSettings,
      },
      {
        id: "stickers",
        title: () => t("media:sticker.title"),
        icon: StickerIcon,
        isFor: holdersOf("manageChannels"),
        Page: StickerSettings,
      },
      {
        id: "gifs",
        title: () => t("media:gif.title"),
        icon: GifIcon,
        isFor: holdersOf("manageChannels"),
        Page: GifSettings,
      },
    ],
  };
