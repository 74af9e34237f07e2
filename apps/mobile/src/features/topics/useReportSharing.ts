import { useTranslation } from "react-i18next";
import type { Topic, TopicEffect } from "@/api";
import { useAction, useFeedback } from "@/components";
import { useDates } from "@/formatting";
import { useServices } from "@/services/ServicesContext";
import { useCurrentUser } from "@/session";
import { renderTopicReport } from "./report";

export function useReportSharing(topic: Topic, effect: TopicEffect | undefined) {
  const { t } = useTranslation("topics");
  const { printer } = useServices();
  const { showErrorToast } = useFeedback();
  const { run, isRunning } = useAction();
  const user = useCurrentUser();
  const dates = useDates();

  function shareReport() {
    // A report without its evidence would wrongly state that there is none.
    if (!effect) return showErrorToast(t("report.notLoaded"));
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

  return { shareReport, isRunning };
}
