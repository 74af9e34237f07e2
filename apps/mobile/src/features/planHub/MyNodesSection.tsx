import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { NodeRow, openNodeList } from "@/features/projects";
import { useCurrentUser } from "@/session";
import { useSeeAllAction } from "./useSeeAllAction";

const shownNodeCount = 3;

export function MyNodesSection() {
  const { t } = useTranslation("planHub");
  const ownerId = useCurrentUser().id;
  const query = usePagedList("listNodes", { ownerId, open: true });
  const seeAllAction = useSeeAllAction(query, t("allMyNodes"), () =>
    openNodeList({ ownerId }, "open"),
  );

  return (
    <Section title={t("myNodes")} action={seeAllAction}>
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
