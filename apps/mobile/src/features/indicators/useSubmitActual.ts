import { useTranslation } from "react-i18next";
import { toApiError, type Indicator } from "@/api";
import { saveCancelled, useFeedback } from "@/components";
import { formatPeriod, formatQuantity } from "@/formatting";
import { submitEntry, useIsOnline, type QueueEntry } from "@/offline";
import { useAppDispatch } from "@/store/hooks";
import { useKnownValues } from "./queuedActuals";

/**
 * Returns a function that queues an actual and asks before it replaces one. Online the server says
 * whether the period has one; offline the phone's copy does.
 */
export function useSubmitActual(indicator: Indicator, correctedEntry: QueueEntry | undefined) {
  const { t } = useTranslation("indicators");
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const isOnline = useIsOnline();
  const knownValues = useKnownValues(indicator);

  return async function submitActual(actual: { periodKey: string; value: number }) {
    const period = formatPeriod(actual.periodKey);
    const value = formatQuantity(actual.value, indicator.unit);
    const enteredAt = correctedEntry?.capturedAt ?? new Date().toISOString();

    const submit = (replaceExisting: boolean) =>
      dispatch(
        submitEntry({
          kind: "actual",
          targetId: indicator.id,
          body: { ...actual, enteredAt, replaceExisting },
          title: indicator.name,
          summary: t("actuals.summary", { period, value }),
          replacesClientId: correctedEntry?.clientId,
        }),
      );

    async function offerReplacement(reason: string) {
      const isConfirmed = await confirm({
        title: t("actuals.replaceQuestion", { period }),
        message: `${reason} ${t("actuals.replaceMessage", { value })}`,
        confirmLabel: t("actuals.replace"),
      });
      return isConfirmed ? submit(true) : saveCancelled;
    }

    const knownValue = knownValues.get(actual.periodKey);
    if (!isOnline && knownValue !== undefined) {
      const existing = formatQuantity(knownValue, indicator.unit);
      return offerReplacement(t("actuals.exists", { existing }));
    }
    try {
      return await submit(false);
    } catch (error) {
      const { code, message } = toApiError(error);
      if (code !== "actual_exists") throw error;
      return offerReplacement(message);
    }
  };
}
