import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { QualityRecord, QualityRecordValue, TemplateField } from "@/api";
import { Card, IconButton, InlineMessage, Section, Text } from "@/components";
import { formatNumber } from "@/formatting";
import { describeDeviations, formatLimits, formatValue } from "../fieldFormatting";
import { LimitBar } from "../LimitBar";
import { isOutOfSpec, listReadings } from "../limits";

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
          {Array.isArray(value)
            ? (formatLimits(field, field.unit) ?? field.unit)
            : formatLimits(field)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ReadingValue field={field} value={value} />
        </View>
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

type ReadingValueProps = { field: TemplateField; value: QualityRecordValue | undefined };

function ReadingValue({ field, value }: ReadingValueProps) {
  const { t } = useTranslation("records");
  if (value === undefined) return <Text color="secondary">{t("detail.blank")}</Text>;
  const getColor = (reading: QualityRecordValue) =>
    isOutOfSpec(field, reading) ? "danger" : "text";
  if (!Array.isArray(value)) {
    return (
      <Text
        selectable
        variant={field.type === "text" ? "control" : "title"}
        color={getColor(value)}
      >
        {formatValue(field, value)}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {value.map((reading, index) => (
        <Text key={index} variant="control" weight="semibold" color={getColor(reading)}>
          {formatNumber(reading)}
        </Text>
      ))}
    </View>
  );
}
