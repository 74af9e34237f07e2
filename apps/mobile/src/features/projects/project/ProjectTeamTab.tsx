import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedList, type Project } from "@/api";
import { Avatar, ListScreen, Row, Text, type ScreenProps } from "@/components";
import { useDates } from "@/formatting";
import { TeamMemberCard } from "../team/TeamMemberCard";

export function ProjectTeamTab({ project, screen }: { project: Project; screen: ScreenProps }) {
  const { t } = useTranslation("projects");
  const dates = useDates();
  const members = usePagedList("getTeamBoard", { projectId: project.id });
  const period = t("project.period", {
    startDate: dates.formatDate(project.startDate),
    dueDate: dates.formatDate(project.dueDate),
  });

  return (
    <ListScreen
      {...screen}
      query={members}
      getKey={({ user }) => user.id}
      listHeader={
        <View className="pb-1">
          <Row
            leading={<Avatar user={project.owner} />}
            title={project.owner.displayName}
            subtitle={t("project.ownerOf", { department: project.departmentName })}
            trailing={
              <Text variant="caption" className="shrink text-right">
                {period}
              </Text>
            }
          />
        </View>
      }
      empty={{
        icon: Users,
        title: t("teamBoard.emptyTitle"),
        message: t("teamBoard.emptyProjectMessage"),
      }}
      renderItem={(member) => <TeamMemberCard member={member} projectId={project.id} />}
    />
  );
}
