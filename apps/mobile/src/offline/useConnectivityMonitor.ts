import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { checkServerAndSend } from "./queue/queueSender";

const offlineCheckIntervalMs = 5000;
const onlineCheckIntervalMs = 30_000;

// NetInfo would probe a public host and report a plant's LAN as unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/**
 * Checks the server and sends the queue: at start, periodically, on foreground and when the network
 * changes. It also runs while signed out, for the entries of earlier users.
 */
export function useConnectivityMonitor() {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector((state) => state.session.serverUrl);
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);

  useEffect(() => {
    if (!serverUrl) return;
    const checkServer = () => void dispatch(checkServerAndSend());
    const intervalMs = isOnline ? onlineCheckIntervalMs : offlineCheckIntervalMs;
    const interval = setInterval(checkServer, intervalMs);
    // NetInfo calls its listener once on subscription.
    const unsubscribeFromNetwork = NetInfo.addEventListener(checkServer);
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "active") checkServer();
    });
    return () => {
      clearInterval(interval);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch, serverUrl, isOnline]);
}
