import Gauge from "lucide-react-native/icons/gauge";
import Package from "lucide-react-native/icons/package";
import Ruler from "lucide-react-native/icons/ruler";
import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Card, Chip, IconTile, InlineMessage, Text, TextButton } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import type { QueueEntry } from "@/offline";
import { useEntryActions } from "./useEntryActions";

const icons = { stockMove: Package, record: Ruler, boardValue: Gauge, actual: Target };

export function EntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation("queue");
  const dates = useDates();
  const actions = useEntryActions(entry);
  const { kind, status, authorName } = entry;
  const isWaiting = status === "waiting";

  return (
    <Card className="mb-2 gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile icon={icons[kind]} tone={isWaiting ? "info" : "danger"} />
        <View className="grow basis-32">
          <Text weight="semibold" numberOfLines={2}>
            {entry.title}
          </Text>
          <Text variant="caption">
            {joinDetails(authorName, dates.formatAge(entry.capturedAt))}
          </Text>
        </View>
        <Chip label={t(`statuses.${status}`)} tone={isWaiting ? "info" : "danger"} />
      </View>
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{entry.summary}</Text>
        {isWaiting &&
          actions.map(({ label, onPress }) => (
            <TextButton
              key={label}
              className="-my-3"
              color="danger"
              label={label}
              onPress={onPress}
            />
          ))}
      </View>
      {status === "refused" && <InlineMessage text={describeRefusal(entry)} />}
      {status === "suspended" && (
        <InlineMessage text={t("suspendedMessage", { name: authorName })} />
      )}
      {entry.isOutcomeUnknown && <Text variant="caption">{t("unknownOutcome")}</Text>}
      {!isWaiting && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} className="grow" {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

function describeRefusal({ refusal }: QueueEntry): string {
  return [...new Set([refusal?.message, ...Object.values(refusal?.fields ?? {})])].join(" ");
}
