import { router } from "expo-router";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTickChangeChecklistItemMutation, type Change, type ChangeChecklistItem } from "@/api";
import { CheckRow, IconTile, NoteRow, Row, Section, Text, useAction, ValueRow } from "@/components";
import { joinDetails, useDates } from "@/formatting";

type SectionProps = { change: Change };

export function DetailsSection({ change }: SectionProps) {
  const { t } = useTranslation("changes");
  const { productRef, description } = change;
  return (
    <>
      <Row
        leading={<IconTile icon={Package} />}
        title={productRef}
        subtitle={t("ofProduct")}
        onPress={() => router.push({ pathname: "/changes", params: { productRef } })}
      />
      <Section title={t("details")}>
        <View className="gap-1 border-b border-separator bg-surface p-4">
          <Text weight="semibold" selectable>
            {change.title}
          </Text>
          {description ? <Text selectable>{description}</Text> : null}
        </View>
        <ValueRow label={t("fields.element")} value={change.element} />
        <ValueRow label={t("fields.department")} value={change.departmentName} />
        <ValueRow label={t("fields.author")} value={change.author.displayName} />
      </Section>
    </>
  );
}

export function ChangePointSection({ change }: SectionProps) {
  const { t } = useTranslation(["changes", "common"]);
  const dates = useDates();
  const { id, effectiveDate, firstLot, productStatus, allowedActions } = change;
  const canEdit = allowedActions.includes("edit") || allowedActions.includes("record_change_point");
  const notSet = t("changePoint.notSet");
  return (
    <Section
      title={t("changePoint.title")}
      action={
        canEdit && {
          label: t("common:edit"),
          accessibleLabel: t("changePoint.edit"),
          onPress: () => router.push(`/changes/${id}/change-point`),
        }
      }
    >
      <ValueRow
        label={t("fields.effectiveDate")}
        value={effectiveDate ? dates.formatLongDate(effectiveDate) : notSet}
      />
      <ValueRow label={t("fields.firstLot")} value={firstLot || notSet} />
      <ValueRow label={t("fields.productStatus")} value={productStatus || notSet} />
    </Section>
  );
}

export function ChecklistSection({ change }: SectionProps) {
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
        <ChecklistRow key={item.id} change={change} item={item} />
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

function ChecklistRow({ change, item }: SectionProps & { item: ChangeChecklistItem }) {
  const dates = useDates();
  const [tickItem] = useTickChangeChecklistItemMutation();
  const { run, isRunning } = useAction();
  const { title, done, completedBy, completedAt } = item;
  const setDone = (done: boolean) =>
    run(() =>
      tickItem({ id: change.id, itemId: item.id, changeChecklistItemPatch: { done } }).unwrap(),
    );
  return (
    <CheckRow
      label={title}
      subtitle={joinDetails(
        completedBy?.displayName,
        completedAt && dates.formatDateTime(completedAt),
      )}
      isChecked={done}
      isLoading={isRunning}
      onChange={change.allowedActions.includes("tick_checklist") ? setDone : undefined}
    />
  );
}
