import { router } from "expo-router";
import Building from "lucide-react-native/icons/building";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { IconTile, ListScreen, Row, useSearch } from "@/components";
import { joinDetails } from "@/formatting";
import { useIsAllowed } from "@/session";

export function DepartmentListScreen() {
  const { t } = useTranslation("admin");
  const search = useSearch();
  const departments = usePagedList("listDepartments", { query: search.query });
  const canCreate = useIsAllowed("createDepartment");
  const canEdit = useIsAllowed("updateDepartment");

  return (
    <ListScreen
      title={t("departments.title")}
      subtitle={t("title")}
      query={departments}
      search={search}
      create={
        canCreate && {
          label: t("departments.new"),
          onPress: () => router.push("/admin/departments/new"),
        }
      }
      empty={{
        icon: Building,
        title: t("departments.emptyTitle"),
        message: t("departments.emptyMessage"),
      }}
      renderItem={({ id, name, head, memberCount }) => (
        <Row
          leading={<IconTile icon={Building} />}
          title={name}
          subtitle={joinDetails(
            t("departments.memberCount", { count: memberCount }),
            head ? t("departments.headedBy", { name: head.displayName }) : t("departments.noHead"),
          )}
          onPress={canEdit ? () => router.push(`/admin/departments/${id}`) : undefined}
        />
      )}
    />
  );
}
