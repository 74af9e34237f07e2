import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { HeaderButton, useAction } from "@/components";
import { useDates } from "@/formatting";
import { useServices } from "@/services/ServicesContext";
import { useCurrentUser } from "@/session";
import type { ChartAnalysis } from "../chartAnalysis";
import { renderCapabilityReport } from "./capabilityReport";

/** Keeps the file name within the 255 bytes that file systems allow. */
const maxFileLabelLength = 50;

export function ShareReportButton({ analysis }: { analysis: ChartAnalysis }) {
  const { t } = useTranslation("controlCharts");
  const { printer } = useServices();
  const user = useCurrentUser();
  const dates = useDates();
  const share = useAction();

  function shareReport() {
    const issuer = {
      organisationName: user.organisation?.name ?? "",
      displayName: user.displayName,
    };
    const field = analysis.chart.field.label.slice(0, maxFileLabelLength);
    return printer.sharePdf(
      renderCapabilityReport(analysis, issuer, dates),
      t("report.fileName", { field, date: dates.today }),
    );
  }

  return (
    <HeaderButton
      icon={Share2}
      label={t("shareReport")}
      isDisabled={share.isRunning}
      onPress={() => share.run(shareReport)}
    />
  );
}
