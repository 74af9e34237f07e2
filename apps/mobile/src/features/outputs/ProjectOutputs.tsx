import { router } from "expo-router";
import BookCheck from "lucide-react-native/icons/book-check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useCompleteList } from "@/api";
import { EmptyState, QueryContent, Section } from "@/components";
import { OutputRow } from "./OutputRow";

/** The content of a project's Outputs tab. */
export function ProjectOutputs({ projectId, canAdd }: { projectId: string; canAdd: boolean }) {
  const { t } = useTranslation(["outputs", "common"]);
  const query = useCompleteList("listProjectOutputs", { id: projectId });
  const openNewOutput = () => router.push(`/outputs/new?projectId=${projectId}`);

  return (
    <QueryContent query={query}>
      {(outputs) =>
        outputs.length === 0 ? (
          <EmptyState
            icon={BookCheck}
            title={t("emptyTitle")}
            message={t("emptyMessage")}
            action={canAdd && { label: t("new"), icon: Plus, onPress: openNewOutput }}
          />
        ) : (
          <Section
            title={t("title")}
            action={
              canAdd && {
                label: t("common:add"),
                accessibleLabel: t("new"),
                onPress: openNewOutput,
              }
            }
          >
            {outputs.map((output) => (
              <OutputRow key={output.id} output={output} />
            ))}
          </Section>
        )
      }
    </QueryContent>
  );
}
