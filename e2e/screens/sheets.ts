/**
 * A screen of the tour or a scene, then the presses that follow, joined by " > ".
 * `Visitor.press` says how a press is written. What each one brings up is measured.
 * What only the native app has names its jest-expo test instead.
 */
type Way = string | { phone?: string; pc?: string; native?: string };

const SERVER_MENU = "server > community:server.menu";
const INVITES = `${SERVER_MENU} > shell:invites.title`;
const EVENTS = "server > planning:events.title";
const HISTORY = "server > planning:notes.title > planning:notes.history";
const MESSAGE_MENU = "channel > menu of big flask";
const PICKER = "channel > chat:picker.open";
const POST_MENU = "post > boards:post.options";
const CARD_MENU = "board > boards:card.menu=dinner";
const COLUMN_MENU = "board > boards:column.menu";
const NEW_COLUMN = "board > boards:column.add";
const UNSAVED = `${NEW_COLUMN} > key a > common:close`;
const GROUP = "group > dms:details";
const FRIENDS = "friends > friends:tabs.all";
const WITH_FRIENDS = "calendar > planning:events.withFriends";
const ENTRY = "calendar > planning:calendar.agenda > Collect resoled boots";
const FEED = "calendar > planning:feed.title";
const FOLLOW = "settings integrations > work:follow.repositories";
const PACK_MENU = "server stickers > media:manage";
const SOURCES = "open studio > studio:sources.add";
const TAKE_MENU = "open studio > studio:optionsFor=·";

/** For each source file, a way to every sheet, page, menu and question that it defines. */
export const SHEETS: Record<string, Way[]> = {
  "Account/Deletion": [
    "guest's data > account:deletion.start",
    "provider's data > account:deletion.start",
  ],
  "Account/loginForms": [
    "settings login > account:login.changeEmail",
    "settings login > account:login.changePassword",
  ],
  "Ai/aiActions": [
    `${MESSAGE_MENU} > account:ai.translate`,
    "thread > account:ai.summarise",
  ],
  "Art/GifPicker": [`${PICKER} > media:gif.title > media:manage`],
  "Art/ManagedGrid": ["server emoji > summit"],
  "Art/StickerPicker": [`${PICKER} > media:sticker.title > media:packs.browse`],
  "Art/StickerSettings": [
    PACK_MENU,
    `${PACK_MENU} > common:delete`,
    "server stickers > media:packs.create",
  ],
  "Art/artForms": [
    "server gifs > file for media:gif.add",
    "server emoji > summit > common:edit",
    "server emoji > summit > common:delete",
  ],
  "Attachments/Viewer": ["photo > media:open.image=Heron"],
  "Attachments/offerSettings": [
    { native: "components/Attachments/offerSettings.phone.test.tsx" },
  ],
  "Auth/openForgotPassword": ["sign in > account:reset.forgot"],
  "Board/CardDetailsPage": ["guest's board > Plan Saturday's dinner"],
  "Board/CardFormPage": ["board > Plan Saturday's dinner"],
  "Board/ColumnFormPage": [NEW_COLUMN],
  "Board/WorkLink": [
    `${CARD_MENU} > work:link.add`,
    `${CARD_MENU} > work:link.add > Routes still cross`,
  ],
  "Board/boardMenus": [
    CARD_MENU,
    `${CARD_MENU} > boards:card.delete`,
    COLUMN_MENU,
    `${COLUMN_MENU} > boards:column.delete`,
  ],
  "Calendar/EntryFormPage": [ENTRY, `${ENTRY} > planning:entry.delete`],
  "Calendar/FeedPage": [
    FEED,
    `${FEED} > planning:feed.create > planning:feed.revoke`,
  ],
  "Calls/ConnectionLine": [
    {
      phone: "call > calls:privacy.endToEnd",
      pc: "call > calls:enlarge > calls:privacy.endToEnd",
    },
  ],
  "Calls/Lobby": [
    { phone: "voice room > calls:lobby.open" },
    {
      phone: "voice room > calls:lobby.open > calls:lobby.join",
      pc: "voice room > calls:lobby.join",
    },
  ],
  "Calls/Ringing": ["incoming call"],
  "Calls/openCallOptions": ["call > calls:options.title"],
  "Calls/openCallScreen": [{ phone: "call", pc: "call > calls:enlarge" }],
  "Calls/openParticipant": ["call > menu of calls:tile.focus=Ben"],
  "Channels/AttentionPage": [`${SERVER_MENU} > community:attention.title`],
  "Channels/CategoryNamePage": [`${SERVER_MENU} > community:category.create`],
  "Channels/EditChannelPage": [
    "server > menu of rules > community:channel.edit",
  ],
  "Channels/NewChannelPage": ["server channels > community:channel.create"],
  "Channels/menus": [
    "server > menu of rules",
    "server channels > menu of Base camp",
    "server channels > menu of Base camp > community:category.delete",
  ],
  "Channels/serverMenu": [
    SERVER_MENU,
    "home > menu of Night Jam > community:server.leave",
  ],
  "Composer/Composer": ["channel > chat:composer.add"],
  "Dms/DmDetails": [
    `${GROUP} > common:removeNamed`,
    `${GROUP} > dms:group.leave`,
  ],
  "Dms/DmHeader": [GROUP],
  "Dms/dmSearchPage": ["home > dms:search.all"],
  "Dms/groupPages": [`${GROUP} > dms:group.rename`, `${GROUP} > dms:group.add`],
  "Dms/openNewMessage": ["home > dms:compose.title"],
  "Dms/reportAction": ["dm > menu of ten past seven > dms:report.action"],
  "Emoji/openPicker": [PICKER],
  "Events/EventFormPage": [`${EVENTS} > planning:event.create`],
  "Events/EventList": [EVENTS, WITH_FRIENDS],
  "Events/EventPage": [`${EVENTS} > Game night`],
  "Events/InviteeField": [
    `${WITH_FRIENDS} > planning:event.create > planning:form.invite`,
  ],
  "Events/eventActions": [`${EVENTS} > Game night > planning:event.cancel`],
  "Forum/EditPostPage": [`${POST_MENU} > boards:post.edit`],
  "Forum/NewPostPage": ["forum > boards:forum.newPost"],
  "Forum/postMenu": [POST_MENU, `${POST_MENU} > boards:post.delete`],
  "Friends/friendActions": [
    `${FRIENDS} > friends:actions.moreNamed`,
    `${FRIENDS} > friends:actions.moreNamed > friends:actions.block`,
  ],
  "Inbox/openInbox": ["home > boards:inbox.title"],
  "Integrations/LinkedAccountRow": [
    "settings integrations > live:integrations.disconnectNamed",
  ],
  "Integrations/openIngestForm": ["settings integrations > live:ingest.add"],
  "Invites/InviteList": [
    `${INVITES} > shell:invites.active > shell:invites.revokeNamed`,
  ],
  "Invites/InvitesPage": [
    `${INVITES} > shell:invites.new`,
    `${INVITES} > shell:invites.active`,
  ],
  "Invites/openInvites": [INVITES],
  "Invites/openJoin": ["home > shell:rail.add > shell:join.title"],
  "Keys/DeviceRow": [
    "settings devices > keys:devices.manage",
    "settings devices > keys:devices.manage > keys:devices.lost",
  ],
  "Keys/KeyNotice": ["link request > keys:approve.review"],
  "Keys/LinkThisDevice": [
    "locked dm > keys:startOver.action",
    "locked dm > keys:locked.byDevice",
    "locked dm > keys:locked.byKey",
  ],
  "Keys/RecoveryKeySettings": ["settings recovery-key > keys:recovery.replace"],
  "Keys/openSafetyCodes": [
    "dm > dms:lock.unverified",
    "group > dms:lock.unverified",
  ],
  "Lists/MemberChoices": ["server settings > community:transfer.title"],
  "Live/AnnounceRow": [
    "go live > live:setup.announce",
    "go live > live:setup.announce > Ridge Walkers",
  ],
  "Live/LiveNow": ["guest's home > live:now.friend"],
  "Live/Stage": [{ phone: "on air > live:chat.open" }],
  "Live/StageControls": ["on air > live:stop.label"],
  "Markdown/LinkSpan": ["channel > this forecast"],
  "Message/ReactorsPage": ["channel > menu of 🌧️"],
  "Message/menus": [
    MESSAGE_MENU,
    "offline > menu of No signal",
    "offline > menu of No signal > chat:unsent.discard",
  ],
  "Message/messageActions": [`${MESSAGE_MENU} > common:delete`],
  "Message/reactionPickerPage": [`${MESSAGE_MENU} > chat:actions.react`],
  "Moderation/BansPage": ["server bans > community:bans.unban"],
  "Moderation/MemberTools": ["server members > Ben (demo)"],
  "Moderation/ReportCard": ["server reports > community:reports.delete"],
  "Moderation/ReportMessagePage": [`${MESSAGE_MENU} > community:report.action`],
  "Moderation/SanctionPage": [
    "server members > Ben (demo) > community:ban.action",
  ],
  "MyFiles/OwnFileRow": ["settings files > media:myFiles.delete"],
  "Notes/NoteEditor": [
    "overtaken note > planning:notes.title > planning:notes.seeChanges",
  ],
  "Notes/NoteHistory": [HISTORY, `${HISTORY} > planning:notes.version`],
  "Notes/NotePage": ["server > planning:notes.title"],
  "Pins/PinsButton": ["channel > chat:pins.title"],
  "Plan/ManagePlan": [
    { pc: "guest's plan > account:plan.redeemCode" },
    { pc: "guest's plan > account:plan.end" },
  ],
  "Polls/PollFormPage": ["channel > chat:composer.add > planning:poll.title"],
  "Profile/openProfile": [`${FRIENDS} > @ben`],
  "QuickSwitcher/useQuickSwitcher.web": [{ pc: "home > key Control+k" }],
  "Remote/LinkRow": [
    "paired deck > studio:link.desktops > studio:link.unpairNamed",
  ],
  "Remote/UplinkNotice": ["camera without cable > studio:cable.help"],
  "Remote/pairing": [
    "deck > studio:pair.withDesktop",
    "deck > studio:pair.withDesktop > studio:pair.scan",
    "paired deck > studio:link.desktops",
  ],
  "Roles/MemberRolesPage": [
    "server members > Ben (demo) > community:roles.assign",
  ],
  "Roles/NewRolePage": ["server roles > community:roles.create"],
  "Roles/NicknamePage": [`${SERVER_MENU} > community:nickname.change`],
  "Roles/RoleHoldersPage": ["role editor > community:roles.holders"],
  "Roles/RolesPage": ["server roles > community:server.menu=Wardens"],
  "Rtc/CapturePrompt": ["denied camera > calls:capture.openSettings"],
  "Search/SearchPanel": [
    "work channel > boards:search.title > boards:search.fromAnyone",
  ],
  "ServerSettings/ChannelsPage": ["server channels > rules"],
  "ServerSettings/DeleteServerPage": [
    "server settings > community:deleteServer.title",
  ],
  "ServerSettings/openTransfer": [
    "server settings > community:transfer.title > Ben (demo)",
  ],
  "Servers/openCreateServer": ["home > shell:rail.add > shell:create.title"],
  "Settings/askToSignOut": ["settings > shell:signOut.title"],
  "Shell/OwnRow": ["home > shell:dock.own"],
  "Shell/Rail": ["home > shell:rail.add"],
  "Studio/CameraPageSection": [
    {
      pc: "studio with OBS > studio:cameraPage.create > studio:cameraPage.revoke",
    },
  ],
  "Studio/PhonesPanel": [{ pc: "studio with OBS > studio:pair.aPhone" }],
  "Studio/ScenesPanel": [
    { pc: "open studio > studio:optionsFor=Interval" },
    { pc: "open studio > studio:optionsFor=Interval > common:delete" },
  ],
  "Studio/StudioHeader": [
    { pc: "open studio > studio:settings.title" },
    { pc: "recording studio > studio:close" },
  ],
  "Studio/TakesPanel": [
    { pc: TAKE_MENU },
    { pc: `${TAKE_MENU} > studio:takes.play` },
    { pc: `${TAKE_MENU} > studio:takes.post` },
    { pc: `${TAKE_MENU} > common:delete` },
  ],
  "Studio/Transport": [{ pc: "open studio > studio:action.goLive" }],
  "Studio/forms": [
    { pc: "open studio > studio:scenes.add" },
    { pc: `${SOURCES} > studio:sources.kind.text` },
  ],
  "Studio/sourceMenus": [
    { pc: SOURCES },
    { pc: `${SOURCES} > studio:sources.kind.webcam` },
    { pc: `${SOURCES} > studio:sources.kind.chat` },
    { pc: "open studio > menu of studio:sources.kind.phone" },
  ],
  "Work/openWorkItem": ["work > Keep map tiles"],
  "WorkTools/IntegrationRow": [
    "settings integrations > work:followed.options",
    "settings integrations > work:followed.options > work:followed.remove",
  ],
  "WorkTools/openConnect": ["settings integrations > GitHub"],
  "WorkTools/openFollow": [
    FOLLOW,
    `${FOLLOW} > demo/club-site > work:follow.continue`,
  ],
  "WorkTools/openWebhook": ["settings integrations > work:webhook.title"],
  "ui/controls/Select": ["server overview > community:overview.category"],
  "ui/overlays/confirm": [`${MESSAGE_MENU} > common:delete`, UNSAVED],
  "ui/overlays/menu": [SERVER_MENU],
};

/** Tabs and panels, and what is a sheet at one width only. */
const PANELS: Way[] = [
  "channel > chat:channel.members",
  "friends > friends:tabs.add",
  "calendar > planning:entry.new",
  `${UNSAVED} > common:unsaved.discard`,
];

const at = (width: string, ways: Way[]): string[] =>
  ways.flatMap((way) => (typeof way === "string" ? way : (way[width] ?? [])));

export const sheetsAt = (width: string) =>
  at(width, Object.values(SHEETS).flat());

/** The runs of presses from a screen. One that another passes through is left out. */
export function runsFrom(screen: string, width: string): string[][] {
  const ways = [...new Set([...sheetsAt(width), ...at(width, PANELS)])];
  const leadsOnFrom = (start: string) => (way: string) =>
    way.startsWith(`${start} > `);
  return ways
    .filter(leadsOnFrom(screen))
    .filter((way) => !ways.some(leadsOnFrom(way)))
    .map((way) => way.split(" > ").slice(1));
}
