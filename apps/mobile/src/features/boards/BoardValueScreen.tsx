import { useLocalSearchParams } from "expo-router";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zBoardStatus, zDecimal, type Board } from "@/api";
import {
  FieldGroup,
  FormScreen,
  goBack,
  InlineMessage,
  NumberField,
  QueryGate,
  SegmentedField,
  useAppForm,
  useFeedback,
  zNumberText,
} from "@/components";
import { formatQuantity, joinDetails, parseNumberText, toNumberText } from "@/formatting";
import { submitEntry, useQueueEntry } from "@/offline";
import { useAppDispatch } from "@/store/hooks";
import { zQueuedValue } from "./queuedValues";
import { findPassedThreshold, listThresholds } from "./status";
import { useBoard } from "./useBoard";

const valueSchema = z.object({
  value: zNumberText.pipe(zDecimal),
  status: zBoardStatus.nullable(),
});
const valueWithStatusSchema = valueSchema.extend({
  status: zBoardStatus.nullable().pipe(zBoardStatus),
});

type Input = z.input<typeof valueSchema>;
type Output = z.output<typeof valueSchema>;

export function BoardValueScreen() {
  const { t } = useTranslation("boards");
  return (
    <QueryGate query={useBoard()} title={t("values.enter")}>
      {(board) => <ValueForm board={board} />}
    </QueryGate>
  );
}

function ValueForm({ board }: { board: Board }) {
  const { t } = useTranslation(["boards", "common"]);
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const correctedEntry = useQueueEntry(useLocalSearchParams<{ queueEntry?: string }>().queueEntry);
  const queued = zQueuedValue.safeParse(correctedEntry?.body).data;
  const needsStatus = listThresholds(board).length === 0;

  const form = useAppForm<Input, Output, "sent" | "queued">({
    schema: needsStatus ? valueWithStatusSchema : valueSchema,
    defaultValues: { value: toNumberText(queued?.value), status: queued?.status ?? null },
    save: ({ value, status }) =>
      dispatch(
        submitEntry({
          kind: "boardValue",
          targetId: board.id,
          body: {
            value,
            status: status ?? undefined,
            enteredAt: queued?.enteredAt ?? new Date().toISOString(),
          },
          title: board.name,
          summary: joinDetails(
            formatQuantity(value, board.unit),
            status && t(`statuses.${status}`),
          ),
          replacesClientId: correctedEntry?.clientId,
        }),
      ),
    onSaved: (outcome) => {
      showToast(t(outcome === "sent" ? "values.saved" : "common:sync.savedOffline"));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t("values.enter")}
      subtitle={board.name}
      form={form}
      submitLabel={t("values.save")}
      disabledReason={
        !board.allowedActions.includes("enterValue") &&
        t("values.notAllowed", { department: board.departmentName })
      }
    >
      <FieldGroup>
        <ValueField control={form.control} board={board} onSubmit={form.submit} />
        {needsStatus && (
          <SegmentedField
            control={form.control}
            name="status"
            label={t("values.status")}
            options={zBoardStatus.options.map((value) => ({
              value,
              label: t(`statuses.${value}`),
            }))}
          />
        )}
      </FieldGroup>
    </FormScreen>
  );
}

type ValueFieldProps = {
  control: Control<Input, unknown, Output>;
  board: Board;
  onSubmit: () => void;
};

function ValueField({ control, board, onSubmit }: ValueFieldProps) {
  const { t } = useTranslation("boards");
  const { unit, direction, lastValue } = board;
  const value = parseNumberText(useWatch({ control, name: "value" }));
  const passedStatus = value === undefined ? undefined : findPassedThreshold(board, value);
  const limits = listThresholds(board).map(
    (threshold) =>
      `${t(`thresholds.labels.${direction}.${threshold.status}`)} ${formatQuantity(threshold.value, unit)}`,
  );
  return (
    <NumberField
      control={control}
      name="value"
      label={t("values.value")}
      aside={
        lastValue === undefined
          ? undefined
          : t("values.last", { value: formatQuantity(lastValue, unit) })
      }
      hint={joinDetails(...limits)}
      unit={unit}
      isLarge
      allowsNegative
      autoFocus
      status={passedStatus && "warning"}
      below={
        passedStatus && <InlineMessage tone="warning" text={t(`values.warnings.${passedStatus}`)} />
      }
      onSubmitEditing={onSubmit}
    />
  );
}
