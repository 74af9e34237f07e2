import { router } from "expo-router";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedList, type SetupStep, type SetupStepKey } from "@/api";
import { Icon, ProgressBar, Row, Section, Text } from "@/components";

export function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  const { t } = useTranslation("home");
  const projectId = usePagedList("listProjects", { scope: "team", limit: 1 }).data?.[0]?.id;
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = t("setup.progress", { doneCount, stepCount: steps.length });

  const pathsByStep: Record<SetupStepKey, { create: string; list: string }> = {
    create_department: { create: "/admin/departments/new", list: "/admin/departments" },
    invite_people: { create: "/admin/invitations/new", list: "/admin/invitations" },
    set_support_contact: { create: "/admin/organisation", list: "/admin/organisation" },
    create_project: { create: "/projects/new", list: "/projects?scope=team" },
    create_template: {
      create: projectId ? `/outputs/new?projectId=${projectId}` : "/projects/new",
      list: "/outputs",
    },
  };

  return (
    <Section title={t("setup.title")}>
      <View className="gap-2 border-b border-separator bg-surface px-4 py-3">
        <Text variant="caption">{progressText}</Text>
        <ProgressBar label={progressText} percent={(100 * doneCount) / steps.length} />
      </View>
      {steps.map(({ key, isDone }) => (
        <Row
          key={key}
          leading={
            <Icon
              icon={isDone ? CircleCheck : Circle}
              color={isDone ? "success" : "faint"}
              size={24}
            />
          }
          title={t(`setup.steps.${key}.title`)}
          subtitle={t(isDone ? "setup.done" : `setup.steps.${key}.hint`)}
          onPress={() => router.push(pathsByStep[key][isDone ? "list" : "create"])}
        />
      ))}
    </Section>
  );
}
