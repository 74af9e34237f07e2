import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { NoteRow, QueryContent, Section, TextButton } from "@/components";
import { UserRow } from "./UserRow";

const pageSize = 10;

export function DepartmentMemberSection({ departmentId }: { departmentId: string }) {
  const { t } = useTranslation("admin");
  const query = usePagedList("listUsers", { departmentId, limit: pageSize });
  return (
    <Section
      title={t("departments.members")}
      action={{
        label: t("invitations.new"),
        onPress: () => router.push(`/admin/invitations/new?departmentId=${departmentId}`),
      }}
    >
      <QueryContent query={query}>
        {(users) =>
          users.length === 0 ? (
            <NoteRow text={t("departments.noMembers")} />
          ) : (
            users.map((user) => <UserRow key={user.id} user={user} hidesDepartment />)
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <TextButton label={t("showMore")} className="self-center" onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
