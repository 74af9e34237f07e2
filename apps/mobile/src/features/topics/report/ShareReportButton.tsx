import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import type { Query, Topic, TopicEffect } from "@/api";
import { HeaderButton, useAction, useFeedback } from "@/components";
import { useDates } from "@/formatting";
import { useServices } from "@/services/ServicesContext";
import { useCurrentUser } from "@/session";
import { renderTopicReport } from "./topicReport";

type ShareReportButtonProps = { topic: Topic; effectQuery: Query<TopicEffect> };

/** Needs the effect, because a report without its evidence would wrongly state that there is none. */
export function ShareReportButton({ topic, effectQuery }: ShareReportButtonProps) {
  const { t } = useTranslation("topics");
  const { printer } = useServices();
  const { showErrorToast } = useFeedback();
  const { run, isRunning } = useAction();
  const user = useCurrentUser();
  const dates = useDates();
  const { data: effect, error } = effectQuery;

  function shareReport() {
    if (!effect) {
      void effectQuery.refetch();
      return showErrorToast(t("report.notLoaded"));
    }
    const page = renderTopicReport({
      topic,
      effect,
      dates,
      organisationName: user.organisation?.name ?? "",
      issuerName: user.displayName,
    });
    const fileName = t("report.fileName", { number: t("number", { number: topic.number }) });
    run(() => printer.sharePdf(page, fileName));
  }

  return (
    <HeaderButton
      icon={Share2}
      label={t("report.share")}
      isDisabled={isRunning || (!effect && !error)}
      onPress={shareReport}
    />
  );
}
