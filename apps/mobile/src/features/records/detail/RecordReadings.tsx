import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { QualityRecord, TemplateField } from "@/api";
import { Card, IconButton, InlineMessage, Section, Text } from "@/components";
import { describeDeviations, formatLimits, formatValue } from "../fieldFormatting";
import { LimitBar } from "../LimitBar";
import { listReadings } from "../limits";

/** Every field of the record's own template version, with its value against its limits. */
export function RecordReadings({ record }: { record: QualityRecord }) {
  const { t } = useTranslation("records");
  const { templateVersion, currentTemplateVersion } = record;
  return (
    <Section title={t("detail.readings")}>
      <View className="gap-2">
        {record.templateFields.map((field) => (
          <ReadingCard key={field.key} record={record} field={field} />
        ))}
        {templateVersion !== currentTemplateVersion && (
          <Text variant="caption" className="px-4">
            {t("detail.supersededVersion", {
              number: templateVersion,
              current: currentTemplateVersion,
            })}
          </Text>
        )}
      </View>
    </Section>
  );
}

function ReadingCard({ record, field }: { record: QualityRecord; field: TemplateField }) {
  const { t } = useTranslation("records");
  const value = record.values[field.key];
  const hasFailed = record.outOfSpecKeys.includes(field.key);
  const newerField = record.failedCurrentFields.find(({ key }) => key === field.key);
  const hasChart = field.type === "number" && record.projectTitle !== undefined;
  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text weight="medium" className="flex-1">
          {field.label}
        </Text>
        <Text variant="caption" className="max-w-[50%] text-right">
          {formatLimits(field)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {value === undefined ? (
          <Text color="secondary" className="flex-1">
            {t("detail.blank")}
          </Text>
        ) : (
          <Text
            selectable
            variant={field.type === "text" ? "control" : "title"}
            color={hasFailed ? "danger" : "text"}
            className="flex-1"
          >
            {formatValue(field, value)}
          </Text>
        )}
        {hasChart && (
          <IconButton
            icon={ChartLine}
            color="primary"
            label={t("detail.openChart", { label: field.label })}
            className="-my-1 -mr-2.5"
            onPress={() => router.push(`/outputs/${record.outputId}/chart?fieldKey=${field.key}`)}
          />
        )}
      </View>
      {value !== undefined && <LimitBar limits={field} readings={listReadings(value)} />}
      {hasFailed && <InlineMessage text={describeDeviations(field, value)} />}
      {newerField && !hasFailed && (
        <InlineMessage
          tone="warning"
          text={t("detail.failsNewerLimits", {
            limits: formatLimits(newerField, newerField.unit) ?? "",
          })}
        />
      )}
    </Card>
  );
}
