// All that the first screen can do without is one chunk of the PC app. It cannot be several:
// Metro moves whatever two chunks share into the script that precedes the first screen.
export { findHandles } from "@bandstand/protocol/markdown";
export { CalendarScreen } from "./components/Calendar/CalendarScreen";
export { DiscoverScreen } from "./components/Discover/DiscoverScreen";
export { DmRoute } from "./components/Dms/DmRoute";
export { FriendsScreen } from "./components/Friends/FriendsScreen";
export { HomeScreen } from "./components/Home/HomeScreen";
export { GoLiveScreen } from "./components/Live/GoLiveScreen";
export { RemoteScreen } from "./components/Remote/RemoteScreen";
export { ServerSettingsScreen } from "./components/ServerSettings/ServerSettingsScreen";
export { SettingsScreen } from "./components/Settings/SettingsScreen";
export { ShellLayout } from "./components/Shell/ShellLayout";
export { StudioScreen } from "./components/Studio/StudioScreen";
export { WorkFeedScreen } from "./components/Work/WorkFeedScreen";
export { Overlays } from "./ui/dragged";
