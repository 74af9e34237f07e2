import { useTranslation } from "react-i18next";
import { toApiError, toThrowable, type QualityRecordInput, type TemplateField } from "@/api";
import { saveCancelled, useFeedback } from "@/components";
import { getFirstName, joinDetails } from "@/formatting";
import { submitEntry, type QueueEntry } from "@/offline";
import { useCurrentUser } from "@/session";
import { useAppDispatch } from "@/store/hooks";
import { describeDeviations, formatLabelledValue } from "../fieldFormatting";
import { isOutOfSpec } from "../limits";
import {
  getFailedInputName,
  getFirstInputName,
  type InputName,
  type RecordContent,
} from "./recordForm";
import type { EntryTemplate } from "./useEntryTemplate";

/** Renames the server's `values.<key>` messages to the inputs that they concern. */
function mapRefusalToInputs(error: unknown, templateFields: TemplateField[]): Error {
  const refusal = toApiError(error);
  const fields = Object.entries(refusal.fields ?? {}).map(([path, message]) => {
    const field = templateFields.find(({ key }) => path === `values.${key}`);
    return [field ? getFirstInputName(field) : path, message] as const;
  });
  return toThrowable({ ...refusal, fields: Object.fromEntries(fields) });
}

/** Asks about out-of-spec values, then puts the record in the queue, in place of `replacedEntry`. */
export function useRecordSubmission(template: EntryTemplate, replacedEntry?: QueueEntry) {
  const { t } = useTranslation(["records", "common"]);
  const { id, title, templateVersion, templateFields, reviewers } = template;
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const { confirm, showToast } = useFeedback();

  function getReviewNotice() {
    if (reviewers.length === 0) return t("entry.reviewByAnyone");
    if (reviewers.some((reviewer) => reviewer.id === user.id)) return t("entry.reviewByYou");
    const names = reviewers.map((reviewer) => getFirstName(reviewer.displayName));
    return t("entry.reviewByNames", { names: names.join(t("nameSeparator")) });
  }

  async function submitRecord(content: RecordContent, onCorrect: (inputName: InputName) => void) {
    const { lot, material, values } = content;
    const filled = templateFields.flatMap((field) => {
      const value = values[field.key];
      return value === undefined ? [] : { field, value };
    });
    const failed = filled.filter(({ field, value }) => isOutOfSpec(field, value));

    if (failed[0]) {
      const lines = failed.map(
        ({ field, value }) =>
          `${formatLabelledValue(field, value)}\n${describeDeviations(field, value)}`,
      );
      const isConfirmed = await confirm({
        title: t("entry.outOfSpecTitle", { count: failed.length }),
        message: [...lines, getReviewNotice()].join("\n\n"),
        confirmLabel: t("entry.saveAnyway"),
        cancelLabel: t("entry.correct"),
      });
      if (!isConfirmed) {
        onCorrect(getFailedInputName(failed[0].field, failed[0].value));
        return saveCancelled;
      }
    }

    const body: Omit<QualityRecordInput, "clientId"> = {
      outputId: id,
      templateVersion,
      values,
      lot,
      materialId: material?.id,
      enteredAt: replacedEntry?.capturedAt ?? new Date().toISOString(),
    };
    const headline = failed[0] ?? filled[0];
    const summary = joinDetails(
      headline && formatLabelledValue(headline.field, headline.value),
      lot && t("lotNamed", { lot }),
    );
    const replacesClientId = replacedEntry?.clientId;
    const outcome = await dispatch(
      submitEntry({ kind: "record", targetId: id, body, title, summary, replacesClientId }),
    ).catch((error: unknown) => {
      throw mapRefusalToInputs(error, templateFields);
    });
    const sentText = t(failed[0] ? "entry.savedOutOfSpec" : "entry.saved");
    showToast(outcome === "sent" ? sentText : t("common:sync.savedOffline"));
    return content;
  }

  return { reviewNotice: getReviewNotice(), submitRecord };
}
