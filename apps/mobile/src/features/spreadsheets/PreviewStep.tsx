import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionBar, Text, useBackButton, VerdictCard } from "@/components";
import { AmbiguityCard } from "./AmbiguityCard";
import { ExcludedRows, Issues } from "./previewSections";
import { RowCounts } from "./RowCounts";
import { StepScreen, type StepProps } from "./StepScreen";

export function PreviewStep({ flow, result }: StepProps) {
  const { t } = useTranslation("spreadsheets");
  const { options, errorMessage } = flow;
  const excludedRows = options.excludedRows ?? [];
  const writeCount = result.newCount + result.changedCount;
  const hasAmbiguity = result.ambiguities.length > 0;
  const isReady = result.canCommit && writeCount > 0;
  const notices = [
    ...(result.duplicateCount > 0
      ? [t("preview.duplicates", { count: result.duplicateCount })]
      : []),
    ...result.notices,
  ];
  useBackButton(!flow.isBusy, flow.showColumns);

  function getDisabledReason() {
    if (flow.isBusy || errorMessage) return false;
    if (hasAmbiguity) return t("questions.unanswered");
    if (!result.canCommit) return t("preview.hasProblems");
    return writeCount === 0 && t("preview.hasNoChanges");
  }

  // After a failure the preview may not match the options or the stored rows, so it is repeated.
  const mainAction = errorMessage
    ? { label: t("preview.checkAgain"), onPress: () => flow.send({}) }
    : {
        label: isReady ? t("preview.commitRows", { count: writeCount }) : t("preview.commit"),
        onPress: () => flow.send({}, "done"),
      };

  return (
    <StepScreen
      flow={flow}
      footer={
        <ActionBar
          primary={{ ...mainAction, isLoading: flow.isBusy }}
          secondary={{
            label: t("steps.columns"),
            isDisabled: flow.isBusy,
            onPress: flow.showColumns,
          }}
          disabledReason={getDisabledReason()}
          errorMessage={errorMessage}
        />
      }
    >
      {result.canCommit && (
        <View className="-mb-4">
          <VerdictCard
            icon={CircleCheck}
            tone="success"
            title={t("preview.ready")}
            subtitle={isReady ? t("preview.unsaved") : undefined}
          />
        </View>
      )}
      {!hasAmbiguity && <RowCounts result={result} />}
      <View className="gap-1 px-4 pt-2">
        {notices.map((notice) => (
          <Text key={notice} variant="caption">
            {notice}
          </Text>
        ))}
      </View>
      {flow.ambiguities
        .filter(({ option }) => option !== "encoding")
        .map((ambiguity) => (
          <AmbiguityCard
            key={ambiguity.option}
            ambiguity={ambiguity}
            value={options[ambiguity.option]}
            onChange={(value) => flow.send({ [ambiguity.option]: value })}
          />
        ))}
      <Issues
        result={result}
        onExclude={(rows) =>
          flow.send({
            excludedRows: [...new Set([...excludedRows, ...rows])].sort((a, b) => a - b),
          })
        }
      />
      <ExcludedRows rows={excludedRows} onChange={(rows) => flow.send({ excludedRows: rows })} />
    </StepScreen>
  );
}
