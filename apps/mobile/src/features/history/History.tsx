import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, type AuditEntry, type RefType } from "@/api";
import {
  NoteRow,
  QueryContent,
  Section,
  TextButton,
  Timeline,
  type TimelineItem,
} from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { describeEntry } from "./describeEntry";

const collapsedEntryCount = 5;

type HistoryProps = {
  refType: RefType;
  refId: string;
  /** Shows the whole first page, for a screen that holds nothing else. */
  isInitiallyExpanded?: boolean;
};

/** The history of one resource, newest first. */
export function History({ refType, refId, isInitiallyExpanded = false }: HistoryProps) {
  const { t } = useTranslation("history");
  const dates = useDates();
  const query = usePagedList("listAuditEntries", { refType, refId });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isTruncated = !isExpanded && (query.data?.length ?? 0) > collapsedEntryCount;

  function toTimelineItem(entry: AuditEntry, index: number, entries: AuditEntry[]): TimelineItem {
    // One write stores its comment on each field that it changed.
    const previous = entries[index - 1];
    const isRepeatedComment =
      previous?.createdAt === entry.createdAt && previous.comment === entry.comment;
    return {
      id: entry.id,
      marker: index === 0 ? "current" : "plain",
      title: describeEntry(entry, t, dates),
      subtitle: joinDetails(entry.actor.displayName, dates.formatDateTime(entry.createdAt)),
      comment: isRepeatedComment ? undefined : entry.comment,
    };
  }

  return (
    <Section title={t("title")}>
      <QueryContent query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <NoteRow text={t("empty")} />
          ) : (
            <Timeline
              items={(isTruncated ? entries.slice(0, collapsedEntryCount) : entries).map(
                toTimelineItem,
              )}
            />
          )
        }
      </QueryContent>
      {(isTruncated || query.hasNextPage) && (
        <TextButton
          label={t("showMore")}
          className="self-center"
          onPress={isTruncated ? () => setIsExpanded(true) : query.fetchNextPage}
        />
      )}
    </Section>
  );
}
