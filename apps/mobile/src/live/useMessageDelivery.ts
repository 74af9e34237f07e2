import { useEffect, useState } from "react";
import { baseApi } from "@/api/baseApi";
import { useServices } from "@/services/ServicesContext";
import { getCurrentClient } from "@/session";
import { useAppDispatch } from "@/store/hooks";

const pollIntervalMs = 60_000;

/** Refetches messages when one is pushed, or every 60 seconds while push is unavailable. */
export function useMessageDelivery() {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const [isPushAvailable, setIsPushAvailable] = useState(false);

  useEffect(() => {
    dispatch(getCurrentClient())
      .getAccessToken()
      .then((accessToken) => pushGateway.register(accessToken))
      .then(setIsPushAvailable, () => setIsPushAvailable(false));
  }, [dispatch, pushGateway]);

  useEffect(() => {
    const refetchMessages = () => dispatch(baseApi.util.invalidateTags(["Messages"]));
    if (isPushAvailable) return pushGateway.onMessage(refetchMessages);
    const interval = setInterval(refetchMessages, pollIntervalMs);
    return () => clearInterval(interval);
  }, [dispatch, isPushAvailable, pushGateway]);
}
