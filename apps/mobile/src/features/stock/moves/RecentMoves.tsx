import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { MoveRow } from "./MoveRow";

const shownMoveCount = 4;

export function RecentMoves({ materialId }: { materialId: string }) {
  const { t } = useTranslation(["stock", "common"]);
  const query = usePagedList("listStockMoves", { materialId });
  const seeAll = {
    label: t("common:seeAll"),
    onPress: () => router.push(`/materials/${materialId}/moves`),
  };
  return (
    <Section title={t("moves.title")} action={!!query.data?.length && seeAll}>
      <QueryContent query={query}>
        {(moves) =>
          moves.length === 0 ? (
            <NoteRow text={t("moves.emptyMessage")} />
          ) : (
            moves.slice(0, shownMoveCount).map((move) => <MoveRow key={move.id} move={move} />)
          )
        }
      </QueryContent>
    </Section>
  );
}
