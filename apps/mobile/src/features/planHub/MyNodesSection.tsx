import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { NodeRow, openNodeList } from "@/features/projects";
import { useCurrentUser } from "@/session";
import { useSeeAllLabel } from "./useSeeAllLabel";

const shownNodeCount = 3;

export function MyNodesSection() {
  const { t } = useTranslation("planHub");
  const ownerId = useCurrentUser().id;
  const query = usePagedList("listNodes", { ownerId, open: true });
  const seeAllLabel = useSeeAllLabel(query);

  return (
    <Section
      title={t("myNodes")}
      action={
        seeAllLabel !== false && {
          label: seeAllLabel,
          accessibleLabel: t("allMyNodes"),
          onPress: () => openNodeList({ ownerId }, "open"),
        }
      }
    >
      <QueryContent query={query}>
        {(nodes) =>
          nodes.length === 0 ? (
            <NoteRow text={t("noNodes")} />
          ) : (
            nodes
              .slice(0, shownNodeCount)
              .map((node) => <NodeRow key={node.id} node={node} hides="owner" />)
          )
        }
      </QueryContent>
    </Section>
  );
}
