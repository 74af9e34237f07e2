import { router } from "expo-router";
import SearchCheck from "lucide-react-native/icons/search-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Topic } from "@/api";
import { Callout, Card, NoteRow, Section, Text } from "@/components";

export function RootCauseSection({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);
  const steps = topic.rootCauseSteps;
  const canEdit = topic.allowedActions.includes("edit");
  const openEditor = () => router.push(`/topics/${topic.id}/root-cause`);

  if (steps.length === 0) {
    return (
      <Section title={t("rootCause.title")}>
        {canEdit ? (
          <Callout icon={SearchCheck} label={t("rootCause.start")} onPress={openEditor} />
        ) : (
          <NoteRow text={t("rootCause.none")} />
        )}
      </Section>
    );
  }
  return (
    <Section
      title={t("rootCause.title")}
      action={
        canEdit && {
          label: t("common:edit"),
          accessibleLabel: t("rootCause.edit"),
          onPress: openEditor,
        }
      }
    >
      <Card className="gap-2">
        {steps.map((step, index) => (
          <View key={index} accessible className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-info-soft">
              <Text variant="caption" weight="semibold" color="info">
                {index + 1}
              </Text>
            </View>
            <Text
              weight={index === steps.length - 1 ? "semibold" : "regular"}
              className="flex-1 pt-0.5"
            >
              {step}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
