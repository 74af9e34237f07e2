import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import type { MrpRun } from "@/api";
import { Banner } from "@/components";
import { useDates } from "@/formatting";
import { selectRun, type RunCreation } from "./runHooks";

export function StaleBanner({ run, creation }: { run: MrpRun; creation: RunCreation }) {
  const { t } = useTranslation("manufacturing");
  const dates = useDates();
  const { staleReason, createdAt } = run;
  if (creation.isRunning) return <Banner icon={RefreshCw} tone="info" text={t("mrp.running")} />;
  if (!staleReason) return null;
  const date = dates.toLocalDate(createdAt);
  const time = date === dates.today ? dates.formatTime(createdAt) : dates.formatDate(date);
  return (
    <Banner
      icon={RefreshCw}
      text={t(`mrp.stale.${staleReason}`, { time })}
      action={
        staleReason === "superseded"
          ? { label: t("mrp.showLatest"), onPress: () => selectRun(undefined) }
          : creation.isAllowed && { label: t("mrp.recompute"), onPress: creation.startRun }
      }
    />
  );
}
