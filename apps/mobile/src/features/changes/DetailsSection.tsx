import { router } from "expo-router";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Change } from "@/api";
import { IconTile, Row, Section, Text, ValueRow } from "@/components";

/** The header may truncate a longer title, and an approver must see all of it. */
const maxHeaderTitleLength = 36;

export function DetailsSection({ change }: { change: Change }) {
  const { t } = useTranslation(["changes", "common"]);
  const { id, title, productRef, description } = change;
  const repeatsTitle = title.length > maxHeaderTitleLength;
  return (
    <>
      <Row
        leading={<IconTile icon={Package} />}
        title={productRef}
        subtitle={t("ofProduct")}
        onPress={() => router.push({ pathname: "/changes", params: { productRef } })}
      />
      <Section
        title={t("details")}
        action={
          change.allowedActions.includes("edit") && {
            label: t("common:edit"),
            accessibleLabel: t("edit"),
            onPress: () => router.push(`/changes/${id}/edit`),
          }
        }
      >
        {repeatsTitle || description ? (
          <View className="gap-1 border-b border-separator bg-surface p-4">
            {repeatsTitle && <Text weight="semibold">{title}</Text>}
            {description ? <Text selectable>{description}</Text> : null}
          </View>
        ) : null}
        <ValueRow label={t("fields.element")} value={change.element} />
        <ValueRow label={t("fields.department")} value={change.departmentName} />
        <ValueRow label={t("fields.author")} value={change.author.displayName} />
      </Section>
    </>
  );
}
