import { router, usePathname } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import type { Query } from "@/api";
import { joinDetails, useDates } from "@/formatting";
import { useIsOnline, useQueueEntries } from "@/offline";
import { useIsMember } from "@/session";
import { Banner } from "../Banner";

const queuePath = "/queue";

/** One banner for offline, sending, waiting and refused entries, and for data that is out of date. */
export function SyncBanner({ query }: { query?: Query<unknown> }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const isOnQueueScreen = usePathname() === queuePath;
  // The queue screen is guarded, like every screen inside the organisation.
  const canOpenQueue = useIsMember();

  const waitingCount = entries.filter((entry) => entry.status === "waiting").length;
  const refusedCount = entries.length - waitingCount;
  const refusedText = refusedCount > 0 && t("sync.refused", { count: refusedCount });
  const ageText =
    query?.data !== undefined &&
    query.fetchedAt !== undefined &&
    t("sync.updated", { age: dates.formatAge(query.fetchedAt) });
  const viewAction = entries.length > 0 &&
    canOpenQueue &&
    !isOnQueueScreen && { label: t("sync.view"), onPress: () => router.push(queuePath) };

  if (!isOnline) {
    const waitingText = waitingCount > 0 && t("sync.waiting", { count: waitingCount });
    const text = joinDetails(t("sync.offline"), waitingText, refusedText, ageText);
    return <Banner icon={WifiOff} text={text} action={viewAction} />;
  }
  if (refusedText) {
    return <Banner icon={CircleAlert} tone="danger" text={refusedText} action={viewAction} />;
  }
  if (waitingCount > 0) {
    const text = t("sync.sending", { count: waitingCount });
    return <Banner icon={RefreshCw} tone="info" text={text} action={viewAction} />;
  }
  if (query?.error && ageText) {
    const retryAction = { label: t("retry"), onPress: () => void query.refetch() };
    return (
      <Banner
        icon={CircleAlert}
        text={joinDetails(t("sync.refreshFailed"), ageText)}
        action={retryAction}
      />
    );
  }
  return null;
}
