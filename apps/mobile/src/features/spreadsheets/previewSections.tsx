import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportIssue, ImportResult } from "@/api";
import { IconTile, NoteRow, Row, Section, Text, TextButton } from "@/components";
import { groupIssuesByRow } from "./importOptions";

const maxListedRowCount = 50;

type IssuesProps = { result: ImportResult; onExclude: (rows: number[]) => void };

export function Issues({ result: { issues, issueCount, issueRows }, onExclude }: IssuesProps) {
  const { t } = useTranslation("spreadsheets");
  if (issueCount === 0) return null;
  return (
    <Section
      title={t("preview.problems", { count: issueCount })}
      action={
        issueRows.length > 1 && {
          label: t("preview.excludeAll"),
          onPress: () => onExclude(issueRows),
        }
      }
    >
      {groupIssuesByRow(issues).map(([row, rowIssues]) => (
        <View key={row ?? 0} className="border-b border-separator bg-surface px-4 pb-3 pt-2">
          <View className="min-h-11 flex-row items-center gap-3">
            <IconTile icon={CircleAlert} tone="danger" />
            <Text weight="semibold" className="flex-1">
              {row ? t("row", { row }) : t("preview.wholeFile")}
            </Text>
            {row !== undefined && (
              <TextButton
                variant="caption"
                label={t("preview.exclude")}
                accessibleLabel={t("preview.excludeRow", { row })}
                onPress={() => onExclude([row])}
              />
            )}
          </View>
          <View className="gap-1 pl-12">
            {rowIssues.map((issue, index) => (
              <IssueText key={index} issue={issue} />
            ))}
          </View>
        </View>
      ))}
      <UnlistedCount count={issueCount - issues.length} />
    </Section>
  );
}

function IssueText({ issue: { column, value, message } }: { issue: ImportIssue }) {
  const { t } = useTranslation("spreadsheets");
  return (
    <View>
      {column ? (
        <Text variant="caption">
          {t("preview.cell", { column, value: value ?? t("preview.blank") })}
        </Text>
      ) : null}
      <Text variant="caption" weight="medium" color="danger">
        {message}
      </Text>
    </View>
  );
}

type ExcludedRowsProps = { rows: number[]; onChange: (rows: number[]) => void };

export function ExcludedRows({ rows, onChange }: ExcludedRowsProps) {
  const { t } = useTranslation("spreadsheets");
  if (rows.length === 0) return null;
  return (
    <Section
      title={t("preview.excluded")}
      action={rows.length > 1 && { label: t("preview.includeAll"), onPress: () => onChange([]) }}
    >
      {rows.slice(0, maxListedRowCount).map((row) => (
        <Row
          key={row}
          leading={<IconTile icon={CircleSlash} tone="neutral" />}
          title={t("row", { row })}
          accessory={
            <TextButton
              variant="caption"
              className="pr-2"
              label={t("preview.include")}
              accessibleLabel={t("preview.includeRow", { row })}
              onPress={() => onChange(rows.filter((otherRow) => otherRow !== row))}
            />
          }
        />
      ))}
      <UnlistedCount count={rows.length - maxListedRowCount} />
    </Section>
  );
}

function UnlistedCount({ count }: { count: number }) {
  const { t } = useTranslation("spreadsheets");
  return count > 0 && <NoteRow text={t("preview.unlisted", { count })} />;
}
