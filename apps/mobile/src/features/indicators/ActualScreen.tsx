import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Indicator } from "@/api";
import { FieldGroup, FormScreen, goBack, QueryGate, useAppForm, useFeedback } from "@/components";
import { addPeriods, getPeriodKey, isPeriodKey, toNumberText, useDates } from "@/formatting";
import { useQueueEntry } from "@/offline";
import { actualSchema, PeriodField, ValueField } from "./actualFields";
import { useKnownValues, zQueuedActual } from "./queuedActuals";
import { useIndicator } from "./useIndicator";
import { useSubmitActual } from "./useSubmitActual";

export function ActualScreen() {
  const { t } = useTranslation("indicators");
  return (
    <QueryGate query={useIndicator()} title={t("actuals.add")}>
      {(indicator) => <ActualForm indicator={indicator} />}
    </QueryGate>
  );
}

function ActualForm({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation(["indicators", "common"]);
  const params = useLocalSearchParams<{ periodKey?: string; queueEntry?: string }>();
  const { showToast } = useFeedback();
  const correctedEntry = useQueueEntry(params.queueEntry);
  const submitActual = useSubmitActual(indicator, correctedEntry);
  const knownValues = useKnownValues(indicator);

  // The stored currentPeriodKey may be out of date on a phone that has been offline.
  const currentKey = getPeriodKey(indicator.period, useDates().today);
  // Fixed at mount, so that a live update never moves a typed value to another period.
  const [defaultValues] = useState(() => {
    const queued = zQueuedActual.safeParse(correctedEntry?.body).data;
    const previousKey = addPeriods(currentKey, -1);
    const dueKey = knownValues.get(previousKey) === undefined ? previousKey : currentKey;
    const linkedKey = isPeriodKey(params.periodKey, indicator.period)
      ? params.periodKey
      : undefined;
    return {
      periodKey: queued?.periodKey ?? linkedKey ?? dueKey,
      value: toNumberText(queued?.value),
    };
  });
  const [isReplacing] = useState(knownValues.get(defaultValues.periodKey) !== undefined);
  const form = useAppForm({
    schema: actualSchema,
    defaultValues,
    save: submitActual,
    onSaved: (outcome) => {
      showToast(t(outcome === "sent" ? "actuals.saved" : "common:sync.savedOffline"));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t(isReplacing ? "actuals.replaceTitle" : "actuals.add")}
      subtitle={indicator.name}
      form={form}
      submitLabel={t("actuals.save")}
    >
      <FieldGroup>
        <PeriodField control={form.control} indicator={indicator} currentKey={currentKey} />
        <ValueField control={form.control} indicator={indicator} onSubmit={form.submit} />
      </FieldGroup>
    </FormScreen>
  );
}
