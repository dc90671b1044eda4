const SERVER_MENU = "community:server.menu";
const MESSAGE_MENU = "menu of big flask";

/**
 * For a screen of the tour, the ways to its sheets, dialogs and tabs. Each is a
 * run of presses, and what every press brings up is measured.
 */
export const SHEETS: Record<string, string[][]> = {
  home: [
    ["shell:dock.own"],
    ["shell:rail.add", "shell:create.title"],
    ["shell:rail.add", "shell:join.title"],
    ["dms:compose.title"],
    ["dms:search.all"],
    ["boards:inbox.title"],
  ],
  server: [
    [SERVER_MENU, "shell:invites.title", "shell:invites.new"],
    [SERVER_MENU, "community:channel.create"],
    [SERVER_MENU, "community:category.create"],
    [SERVER_MENU, "community:attention.title"],
    [SERVER_MENU, "community:nickname.change"],
    ["planning:events.title", "Game night"],
    ["planning:events.title", "planning:event.create"],
    ["planning:notes.title", "planning:notes.history"],
    ["menu of rules", "community:channel.edit"],
  ],
  channel: [
    [MESSAGE_MENU, "community:report.action"],
    [MESSAGE_MENU, "common:delete"],
    ["chat:composer.add", "planning:poll.title"],
    ["chat:picker.open", "media:gif.title", "media:sticker.title"],
    ["chat:pins.title"],
    ["boards:search.title"],
  ],
  "work channel": [["chat:channel.members"]],
  forum: [["boards:forum.newPost"]],
  board: [
    ["Plan Saturday's dinner"],
    ["boards:card.menu"],
    ["boards:column.add"],
  ],
  dm: [["dms:lock.unverified"]],
  group: [["dms:details"]],
  friends: [["friends:tabs.all", "@ben"], ["friends:tabs.add"]],
  calendar: [["planning:entry.new"], ["planning:calendar.agenda"]],
  work: [["Keep map tiles"]],
  deck: [["studio:pair.withDesktop"]],
  settings: [["shell:signOut.title"]],
  "settings login": [["account:login.changePassword"]],
  "settings integrations": [["live:ingest.add"], ["GitHub"]],
  "server members": [["Ben (demo)", "community:ban.action"]],
  "server roles": [["community:roles.create"]],
  "server settings": [["community:deleteServer.title"]],
  "sign in": [["account:reset.forgot"]],
};
