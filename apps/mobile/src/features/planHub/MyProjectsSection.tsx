import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListQuery, Project } from "@/api";
import { Callout, NoteRow, QueryContent, Section } from "@/components";
import { isProjectFinished, ProjectCard } from "@/features/projects";
import { useIsAllowed } from "@/session";
import { useSeeAllLabel } from "./useSeeAllLabel";

const shownProjectCount = 2;

/** Unfinished projects first, newest first within each group. */
function selectShownProjects(projects: Project[]): Project[] {
  return [...projects]
    .sort((left, right) => Number(isProjectFinished(left)) - Number(isProjectFinished(right)))
    .slice(0, shownProjectCount);
}

export function MyProjectsSection({ query }: { query: ListQuery<Project> }) {
  const { t } = useTranslation("planHub");
  const canCreate = useIsAllowed("createProject");
  const seeAllLabel = useSeeAllLabel(query);
  const emptyContent = canCreate ? (
    <Callout icon={Plus} label={t("firstProject")} onPress={() => router.push("/projects/new")} />
  ) : (
    <NoteRow text={t("noProjects")} />
  );

  return (
    <Section
      title={t("myProjects")}
      action={
        seeAllLabel !== false && {
          label: seeAllLabel,
          accessibleLabel: t("allMyProjects"),
          onPress: () => router.push("/projects"),
        }
      }
    >
      <QueryContent query={query}>
        {(projects) =>
          projects.length === 0 ? (
            emptyContent
          ) : (
            <View className="flex-row gap-2 px-3">
              {selectShownProjects(projects).map((project) => (
                <ProjectCard key={project.id} project={project} />
              ))}
            </View>
          )
        }
      </QueryContent>
    </Section>
  );
}
