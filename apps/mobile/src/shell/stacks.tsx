import { Stack } from "expo-router";
import { useLiveUpdates } from "@/live/useLiveUpdates";
import { useMessageDelivery } from "@/live/useMessageDelivery";
import { useCatalogueSync } from "@/offline/useCatalogueSync";
import { useUserRefresh } from "@/session/useUserRefresh";

const screenOptions = { headerShown: false };

export function AuthStack() {
  return <Stack screenOptions={screenOptions} />;
}

export function OnboardingStack() {
  useUserRefresh();
  return <Stack screenOptions={screenOptions} />;
}

export function MemberStack() {
  return (
    <>
      <BackgroundSync />
      <Stack screenOptions={screenOptions} />
    </>
  );
}

/** A component of its own, so that its updates do not render the navigator again. */
function BackgroundSync() {
  useUserRefresh();
  useLiveUpdates();
  useMessageDelivery();
  useCatalogueSync();
  return null;
}
