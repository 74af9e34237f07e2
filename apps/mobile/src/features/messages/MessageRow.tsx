import { clsx } from "clsx";
import Activity from "lucide-react-native/icons/activity";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import GitPullRequestArrow from "lucide-react-native/icons/git-pull-request-arrow";
import Info from "lucide-react-native/icons/info";
import ListTodo from "lucide-react-native/icons/list-todo";
import MailOpen from "lucide-react-native/icons/mail-open";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useMarkMessagesReadMutation, type Message, type MessageKind } from "@/api";
import {
  IconButton,
  IconTile,
  Text,
  tones,
  useAction,
  type IconComponent,
  type Tone,
} from "@/components";
import { useDates } from "@/formatting";
import { useServices } from "@/services/ServicesContext";
import type { DeepLink } from "@/services/types";
import { getMessageLink } from "./messageLinks";

const tilesByKind: Record<MessageKind, { icon: IconComponent; tone: Tone }> = {
  review_request: { icon: ClipboardCheck, tone: "action" },
  pending_approval: { icon: GitPullRequestArrow, tone: "action" },
  task_digest: { icon: ListTodo, tone: "info" },
  reminder: { icon: AlarmClock, tone: "warning" },
  assignment: { icon: UserCheck, tone: "info" },
  status_change: { icon: Info, tone: "info" },
  rule_violation: { icon: Activity, tone: "danger" },
};

type MessageRowProps = {
  message: Message;
  /** Set where a heading already names the message's kind. */
  hidesCaption?: boolean;
};

export function MessageRow({ message, hidesCaption }: MessageRowProps) {
  const { t } = useTranslation("messages");
  const dates = useDates();
  const { openDeepLink } = useServices();
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const action = useAction();
  const { id, kind, text, read: isRead } = message;
  const { icon, tone } = tilesByKind[kind];
  const link = getMessageLink(message);
  const [title, ...detailLines] = kind === "task_digest" ? text.split("\n") : [text];

  const sendReadRequest = () => markMessagesRead({ messageSelection: { ids: [id] } });
  const markRead = () => action.run(() => sendReadRequest().unwrap());

  function openItem(itemLink: DeepLink) {
    // The result is ignored, because a stored item also opens offline. The message then stays unread.
    if (!isRead) void sendReadRequest();
    action.run(() => openDeepLink(itemLink));
  }

  return (
    <View className="flex-row items-start border-b border-separator bg-surface">
      <Pressable
        role="button"
        disabled={isRead && !link}
        onPress={() => (link ? openItem(link) : markRead())}
        className={clsx("flex-1 flex-row gap-3 py-3 pl-4 active:bg-tint", isRead && "pr-4")}
      >
        <View>
          <IconTile icon={icon} tone={isRead ? "neutral" : tone} />
          {!isRead && (
            <View
              role="img"
              aria-label={t("unread")}
              className="absolute -right-1 -top-1 h-3 w-3 rounded-full border-2 border-surface bg-primary"
            />
          )}
        </View>
        <View className="flex-1 justify-center gap-0.5">
          <Text
            weight={isRead ? "regular" : "medium"}
            color={isRead ? "neutral" : "text"}
            numberOfLines={link ? 3 : undefined}
          >
            {title}
          </Text>
          {detailLines.map((line) => (
            <DigestLine key={line} line={line} />
          ))}
          {!hidesCaption && (
            <Text variant="caption">
              <Text
                variant="caption"
                weight="medium"
                color={isRead ? "secondary" : tones[tone].color}
              >
                {t(`kinds.${kind}`)}
              </Text>
              {` · ${dates.formatTime(message.createdAt)}`}
            </Text>
          )}
          {message.isItemDeleted && (
            <Text variant="caption" weight="medium" color="warning">
              {t("itemDeleted")}
            </Text>
          )}
        </View>
      </Pressable>
      {!isRead && (
        <IconButton
          icon={MailOpen}
          label={t("markRead")}
          className="mx-1 mt-2"
          onPress={markRead}
        />
      )}
    </View>
  );
}

/** Shows "2 nodes: Gauge study, Burst test" as the count above the titles. */
function DigestLine({ line }: { line: string }) {
  const [countText, ...titleParts] = line.split(": ");
  return (
    <View className="my-0.5 rounded-control bg-screen px-3 py-2">
      <Text weight="semibold">{countText}</Text>
      <Text variant="caption">{titleParts.join(": ")}</Text>
    </View>
  );
}
