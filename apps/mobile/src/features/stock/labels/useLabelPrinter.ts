import { useTranslation } from "react-i18next";
import { useAction, useFeedback } from "@/components";
import type { CatalogueMaterial } from "@/offline";
import { useServices } from "@/services/ServicesContext";
import { buildLabelPage } from "./buildLabelPage";

/** Ten pages. QR encoding runs on the JavaScript thread, and a larger batch blocks it for seconds. */
const maxLabelCount = 210;

export function useLabelPrinter(): (materials: CatalogueMaterial[]) => void {
  const { t } = useTranslation("stock");
  const { printer } = useServices();
  const { showErrorToast } = useFeedback();
  const printing = useAction();
  return (materials) => {
    if (materials.length > maxLabelCount)
      showErrorToast(t("labels.tooMany", { limit: maxLabelCount }));
    else printing.run(() => printer.print(buildLabelPage(t("labels.title"), materials)));
  };
}
