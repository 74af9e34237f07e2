import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { createDateFormatter, type DateFormatter } from "./dates";

const tickIntervalMs = 60_000;

const DateFormatterContext = createContext<DateFormatter | null>(null);

export function DateFormatterProvider({ children }: PropsWithChildren) {
  const timeZone = useAppSelector((state) => state.session.user?.organisation?.timeZone ?? "UTC");
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const interval = setInterval(updateNow, tickIntervalMs);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  const formatter = useMemo(() => createDateFormatter(timeZone, now), [timeZone, now]);
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

/** Returns the date formatter of the organisation's time zone. It is renewed every minute. */
export function useDates(): DateFormatter {
  const formatter = use(DateFormatterContext);
  if (!formatter) throw new Error("useDates was called outside DateFormatterProvider");
  return formatter;
}
