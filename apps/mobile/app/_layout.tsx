export { CrashScreen as ErrorBoundary } from "@/shell/fallbackScreens";
export { RootNavigator as default } from "@/shell/RootNavigator";
