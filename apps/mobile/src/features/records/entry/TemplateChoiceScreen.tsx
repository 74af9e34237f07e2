import { router } from "expo-router";
import Ruler from "lucide-react-native/icons/ruler";
import { useTranslation } from "react-i18next";
import type { Output } from "@/api";
import { Chip, IconTile, ListScreen, Row, Section, useSearch } from "@/components";
import { joinDetails } from "@/formatting";
import { useCurrentUser, useIsAllowed } from "@/session";
import { useAppSelector } from "@/store/hooks";
import { useMatchingTemplates } from "../useMatchingTemplates";
import { getDraftKey } from "./recordForm";

export function TemplateChoiceScreen() {
  const { t } = useTranslation("records");
  const { departmentId } = useCurrentUser();
  const search = useSearch();
  const templates = useMatchingTemplates(search.query);
  const canCreateTemplate = useIsAllowed("createOutput");
  const ownCount = templates.data?.filter(
    (item) => item.reviewDepartmentId === departmentId,
  ).length;

  function getHeading(index: number) {
    if (!ownCount) return undefined;
    if (index === 0) return t("templates.ownDepartment");
    return index === ownCount ? t("templates.otherDepartments") : undefined;
  }

  return (
    <ListScreen
      title={t("enter")}
      subtitle={t("templates.subtitle")}
      query={templates}
      search={search}
      create={
        canCreateTemplate && {
          label: t("templates.new"),
          onPress: () => router.push("/outputs/new?isTemplate=true"),
        }
      }
      empty={{
        icon: Ruler,
        title: t("templates.emptyTitle"),
        message: t("templates.emptyMessage"),
      }}
      renderItem={(template, index) => (
        <TemplateRow template={template} heading={getHeading(index)} />
      )}
    />
  );
}

function TemplateRow({ template, heading }: { template: Output; heading?: string }) {
  const { t } = useTranslation("records");
  const { id, title, projectTitle, reviewDepartmentName } = template;
  const hasDraft = useAppSelector((state) => getDraftKey(id) in state.drafts);
  return (
    <>
      {heading ? <Section title={heading} /> : null}
      <Row
        leading={<IconTile icon={Ruler} />}
        title={title}
        subtitle={joinDetails(reviewDepartmentName, projectTitle)}
        trailing={hasDraft && <Chip label={t("templates.draft")} />}
        hasChevron
        onPress={() => router.push(`/outputs/${id}/record`)}
      />
    </>
  );
}
