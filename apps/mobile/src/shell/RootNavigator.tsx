import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { FeedbackProvider } from "@/components";
import { useConnectivityMonitor } from "@/offline/useConnectivityMonitor";
import { useIsMember, useIsSignedIn } from "@/session";
import { usePendingDeepLink } from "./usePendingDeepLink";

/** Guards the three parts of the app: signed out, outside the organisation, and inside it. */
export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const isMember = useIsMember();
  useConnectivityMonitor();
  usePendingDeepLink(isMember);

  return (
    <FeedbackProvider>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !isMember}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </FeedbackProvider>
  );
}
