import { useTranslation } from "react-i18next";
import { useFeedback } from "../overlays/FeedbackContext";

/** Returns the function that asks whether typed values may be discarded, and calls onDiscard if so. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return (onDiscard: () => void) =>
    void confirm({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      confirmLabel: t("form.discard"),
      cancelLabel: t("form.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && onDiscard());
}
