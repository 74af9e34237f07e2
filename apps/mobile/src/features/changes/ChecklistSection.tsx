import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  useTickChangeChecklistItemMutation,
  type Change,
  type ChangeChecklistItem,
  type Query,
} from "@/api";
import { CheckRow, NoteRow, Section, Text, useAction } from "@/components";
import { joinDetails, useDates } from "@/formatting";

type ChecklistProps = { change: Change; query: Query<Change> };

export function ChecklistSection({ change, query }: ChecklistProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { id, checklist, decision } = change;
  const itemCount = checklist.length;
  const doneCount = checklist.filter((item) => item.done).length;
  return (
    <Section
      title={itemCount ? t("checklist.progress", { doneCount, itemCount }) : t("checklist.title")}
      action={
        change.allowedActions.includes("edit") && {
          label: t("common:edit"),
          accessibleLabel: t("checklist.edit"),
          onPress: () => router.push(`/changes/${id}/edit`),
        }
      }
    >
      {checklist.map((item) => (
        <ChecklistRow key={item.id} change={change} query={query} item={item} />
      ))}
      {itemCount === 0 && <NoteRow text={t("checklist.none")} />}
      {itemCount > 0 && !decision?.isApproved && (
        <Text variant="caption" className="px-4 pt-2">
          {t("checklist.afterApproval")}
        </Text>
      )}
    </Section>
  );
}

function ChecklistRow({ change, query, item }: ChecklistProps & { item: ChangeChecklistItem }) {
  const dates = useDates();
  const [tickItem] = useTickChangeChecklistItemMutation();
  const { run, isRunning } = useAction();
  const { title, completedBy, completedAt } = item;

  async function saveDone(done: boolean) {
    await tickItem({ id: change.id, itemId: item.id, changeChecklistItemPatch: { done } }).unwrap();
    // Until the refetch, the checkbox would show its previous value.
    await query.refetch();
  }

  return (
    <CheckRow
      label={title}
      subtitle={joinDetails(
        completedBy?.displayName,
        completedAt && dates.formatDateTime(completedAt),
      )}
      isChecked={item.done}
      isLoading={isRunning}
      onChange={
        change.allowedActions.includes("tick_checklist")
          ? (done) => run(() => saveDone(done))
          : undefined
      }
    />
  );
}
