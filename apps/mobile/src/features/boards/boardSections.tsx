import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Board, BoardValuePage, Query } from "@/api";
import { Chip, NoteRow, QueryContent, Row, Section, ValueRow } from "@/components";
import { formatQuantity, joinDetails, useDates } from "@/formatting";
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
  const dates = useDates();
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
      {waitingEntries.map(({ clientId, body, authorName, capturedAt }) => (
        <Row
          key={clientId}
          title={formatQuantity(body.value, unit)}
          subtitle={joinDetails(authorName, dates.formatDateTime(capturedAt))}
          trailing={<Chip label={t("values.waiting")} />}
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
