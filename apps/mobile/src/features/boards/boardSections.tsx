import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Board, BoardValuePage, Query } from "@/api";
import { NoteRow, QueryContent, Section, ValueRow } from "@/components";
import { WaitingEntryRow } from "@/features/metrics";
import { formatQuantity } from "@/formatting";
import { BoardValueRow } from "./BoardValueRow";
import { useWaitingValues } from "./queuedValues";
import { listThresholds } from "./status";

const recentValueCount = 5;

export function ThresholdSection({ board }: { board: Board }) {
  const { t } = useTranslation("boards");
  const thresholds = listThresholds(board);
  return (
    <Section title={t("thresholds.title")}>
      {thresholds.length === 0 && <NoteRow text={t("thresholds.none")} />}
      {thresholds.map(({ status, value }) => (
        <ValueRow
          key={status}
          label={t(`statuses.${status}`)}
          value={t(`thresholds.${board.direction}`, { value: formatQuantity(value, board.unit) })}
        />
      ))}
    </Section>
  );
}

export function ValueSection({ board, query }: { board: Board; query: Query<BoardValuePage> }) {
  const { t } = useTranslation(["boards", "common"]);
  const { id, unit } = board;
  const waitingEntries = useWaitingValues(id);
  return (
    <Section
      title={t("values.title")}
      action={
        (query.data?.items.length ?? 0) > recentValueCount && {
          label: t("common:seeAll"),
          accessibleLabel: t("values.seeAll"),
          onPress: () => router.push(`/boards/${id}/values`),
        }
      }
    >
      {waitingEntries.map((entry) => (
        <WaitingEntryRow
          key={entry.clientId}
          title={formatQuantity(entry.body.value, unit)}
          entry={entry}
        />
      ))}
      <QueryContent query={query}>
        {({ items }) =>
          items.length + waitingEntries.length === 0 ? (
            <NoteRow text={t("values.empty")} />
          ) : (
            items
              .slice(0, recentValueCount)
              .map((entry) => <BoardValueRow key={entry.id} entry={entry} unit={unit} />)
          )
        }
      </QueryContent>
    </Section>
  );
}
