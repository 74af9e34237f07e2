import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";
import type { Output } from "@/api";
import { Icon, IconTile, Row, Section, ValueRow } from "@/components";
import { joinDetails } from "@/formatting";
import { describeField, iconsByFieldType } from "./fieldPresentation";

/** A template's fields with their limits. A number field leads to its control chart. */
export function TemplateFieldList({ output, onEdit }: { output: Output; onEdit?: () => void }) {
  const { t } = useTranslation(["outputs", "common"]);
  const reviewerNames = output.reviewers.map((user) => user.displayName).join(", ");
  return (
    <Section
      title={t("detail.fields", { number: output.templateVersion })}
      action={
        onEdit && {
          label: t("common:edit"),
          accessibleLabel: t("detail.editFields"),
          onPress: onEdit,
        }
      }
    >
      {output.templateFields.map((field) => {
        const hasChart = field.type === "number";
        const openChart = () => router.push(`/outputs/${output.id}/chart?fieldKey=${field.key}`);
        return (
          <Row
            key={field.key}
            leading={<IconTile icon={iconsByFieldType[field.type]} tone="neutral" />}
            title={field.label}
            subtitle={describeField(field)}
            trailing={hasChart && <Icon icon={ChartLine} color="primary" />}
            hasChevron={hasChart}
            onPress={hasChart ? openChart : undefined}
          />
        );
      })}
      <ValueRow
        label={t("detail.reviewedBy")}
        value={joinDetails(reviewerNames, output.reviewDepartmentName)}
      />
    </Section>
  );
}
