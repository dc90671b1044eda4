export { RootLayout as default } from "../components/Root/RootLayout";
export { CrashScreen as ErrorBoundary } from "../components/Shell/CrashScreen";
