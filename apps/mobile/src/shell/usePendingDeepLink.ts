import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { Linking } from "react-native";

/** Captures the route of `rondel://projects`, `rondel:///projects` and `https://host/projects`. */
const routePattern = /^(?:rondel:|https?:\/\/[^/]+(?=\/))\/*([^/].*)/;

/** Keeps a link that the guards refuse while isMember is false, and opens it once when it turns true. */
export function usePendingDeepLink(isMember: boolean) {
  const pendingRoute = useRef<string>(undefined);
  const storeLink = useEffectEvent((url: string | null) => {
    if (url && !isMember) pendingRoute.current = routePattern.exec(url)?.[1];
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => storeLink(url));
    const subscription = Linking.addEventListener("url", ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isMember || !pendingRoute.current) return;
    router.navigate(`/${pendingRoute.current}`, { withAnchor: true });
    pendingRoute.current = undefined;
  }, [isMember]);
}
