import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListQuery, Project, ProjectScope } from "@/api";
import { Callout, NoteRow, QueryContent, Section } from "@/components";
import { isProjectFinished, ProjectCard } from "@/features/projects";
import { useIsAllowed } from "@/session";
import { useSeeAllAction } from "./useSeeAllAction";

const shownProjectCount = 2;

/** Unfinished projects first, newest first within each group. */
function selectShownProjects(projects: Project[]): Project[] {
  return [...projects]
    .sort((left, right) => Number(isProjectFinished(left)) - Number(isProjectFinished(right)))
    .slice(0, shownProjectCount);
}

type ProjectSectionProps = { scope: ProjectScope; query: ListQuery<Project> };

export function ProjectSection({ scope, query }: ProjectSectionProps) {
  const { t } = useTranslation("planHub");
  const canCreate = useIsAllowed("createProject");
  const seeAllAction = useSeeAllAction(query, t(`projects.${scope}.seeAll`), () =>
    router.push(`/projects?scope=${scope}`),
  );
  const emptyContent = canCreate ? (
    <Callout icon={Plus} label={t("firstProject")} onPress={() => router.push("/projects/new")} />
  ) : (
    <NoteRow text={t("noProjects")} />
  );

  return (
    <Section title={t(`projects.${scope}.title`)} action={seeAllAction}>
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
