import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Board } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { useBoardCatalogue } from "@/offline";
import { useCurrentUser, useIsAllowed } from "@/session";
import { BoardGridRow, boardsPerRow } from "./BoardGridRow";

const statusRanks = { red: 0, amber: 1, green: 2, none: 3 };

/** The user's department comes first, and within it the worst status. */
function pickUrgentBoards(boards: Board[], departmentId: string | undefined): Board[] {
  const isOwn = (board: Board) => Number(board.departmentId === departmentId);
  const getRank = (board: Board) => statusRanks[board.status ?? "none"];
  const urgentBoards = [...boards]
    .sort((a, b) => isOwn(b) - isOwn(a) || getRank(a) - getRank(b))
    .slice(0, boardsPerRow);
  // The catalogue's order keeps two tiles from swapping when their colours change.
  return boards.filter((board) => urgentBoards.includes(board));
}

/** One row of boards, for the Do tab. */
export function BoardsSection() {
  const { t } = useTranslation(["boards", "common"]);
  const catalogue = useBoardCatalogue();
  const { departmentId } = useCurrentUser();
  const canCreate = useIsAllowed("createBoard");
  const count = catalogue.data?.length;
  const seeAllAction = {
    label: count ? t("common:seeAllCount", { count }) : t("common:seeAll"),
    onPress: () => router.push("/boards"),
  };
  const createAction = canCreate && { label: t("new"), onPress: () => router.push("/boards/new") };

  return (
    <Section title={t("title")} action={count === 0 ? createAction : seeAllAction}>
      <QueryContent query={catalogue}>
        {(boards) =>
          boards.length === 0 ? (
            <NoteRow text={`${t("emptyTitle")}. ${t("emptyMessage")}`} />
          ) : (
            <BoardGridRow boards={pickUrgentBoards(boards, departmentId)} />
          )
        }
      </QueryContent>
    </Section>
  );
}
