import { useEffect, useRef, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { addTagTypes as allTags } from "@/api";
import { baseApi } from "@/api/baseApi";
import { sendRequest } from "@/api/sendRequest";
import { useIsOnline } from "@/offline";
import { getCurrentClient } from "@/session";
import { useAppDispatch } from "@/store/hooks";
import { openEventConnection } from "./eventConnection";
import { createTagThrottle } from "./tagThrottle";

/** Refetches what is on screen when the server reports a change, on reconnect and on foreground. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(subscribeToAppState, getIsInBackground);
  const isActive = isOnline && !isInBackground;
  const wasInactive = useRef(false);

  useEffect(() => {
    if (!isActive) {
      wasInactive.current = true;
      return;
    }
    const invalidateTags = (tags: readonly string[]) =>
      dispatch(baseApi.util.invalidateTags([...tags]));
    // A proxy may block WebSockets, so resuming does not wait for the subscription.
    if (wasInactive.current) invalidateTags(allTags);

    const client = dispatch(getCurrentClient());
    const throttle = createTagThrottle(invalidateTags);
    const closeConnection = openEventConnection({
      serverUrl: client.account.serverUrl,
      async getAccessToken() {
        // The request refreshes an expired token, and notices a session that has ended.
        const { error } = await dispatch(sendRequest("getMe", { url: "/me" }, client.account));
        return error ? undefined : client.getAccessToken().catch(() => undefined);
      },
      onSubscribed: () => throttle.add(allTags),
      onTags: throttle.add,
    });
    return () => {
      closeConnection();
      throttle.cancel();
    };
  }, [dispatch, isActive]);
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function getIsInBackground() {
  return AppState.currentState === "background";
}
