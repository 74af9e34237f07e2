import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useApiQuery,
  useMarkMessagesReadMutation,
  usePagedList,
  zMessageModule,
  type Message,
  type MessageModule,
} from "@/api";
import { HeaderButton, ListScreen, Pills, Section, useAction } from "@/components";
import { useDates } from "@/formatting";
import { MessageRow } from "./MessageRow";

type InboxFilter = "all" | "unread" | MessageModule;

export function MessagesScreen() {
  const { t } = useTranslation(["messages", "common"]);
  const dates = useDates();
  const [filter, setFilter] = useState<InboxFilter>("all");
  const module = filter === "all" || filter === "unread" ? undefined : filter;
  const messages = usePagedList("listMessages", {
    module,
    unread: filter === "unread" || undefined,
  });
  const counts = useApiQuery("getUnreadMessageCount", undefined).data;
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const action = useAction();

  const getUnreadCount = (countedModule: MessageModule | undefined) =>
    countedModule
      ? counts?.modules.find((count) => count.module === countedModule)?.unreadCount
      : counts?.total;
  const moduleLabel = module ? t(`modules.${module}`) : "";

  const markAllRead = () =>
    action.run(() => markMessagesRead({ messageSelection: { module } }).unwrap(), {
      successMessage: module ? t("markedModuleRead", { module: moduleLabel }) : t("markedAllRead"),
    });

  function getEmptyState() {
    if (filter === "unread") {
      return { icon: CheckCheck, title: t("empty.unreadTitle"), message: t("empty.unreadMessage") };
    }
    const message = module ? t("empty.moduleMessage", { module: moduleLabel }) : t("empty.message");
    return { icon: Bell, title: t("empty.title"), message };
  }

  function renderMessage(message: Message, index: number) {
    const date = dates.toLocalDate(message.createdAt);
    const previous = messages.data?.[index - 1];
    const startsDay = !previous || dates.toLocalDate(previous.createdAt) !== date;
    return (
      <>
        {startsDay && <Section title={dates.formatRelativeDate(date)} />}
        <MessageRow message={message} />
      </>
    );
  }

  return (
    <ListScreen
      isTab
      title={t("title")}
      subtitle={counts && (counts.total ? t("unreadCount", { count: counts.total }) : t("allRead"))}
      actions={
        !!getUnreadCount(module) && (
          <HeaderButton
            icon={CheckCheck}
            label={t(module ? "markModuleRead" : "markAllRead")}
            isDisabled={action.isRunning}
            onPress={markAllRead}
          />
        )
      }
      toolbar={
        <Pills<InboxFilter>
          value={filter}
          onChange={setFilter}
          options={[
            { value: "all", label: t("common:all") },
            { value: "unread", label: t("unread") },
            ...zMessageModule.options.map((value) => ({
              value,
              label: `${t(`modules.${value}`)} ${getUnreadCount(value) || ""}`.trim(),
            })),
          ]}
        />
      }
      query={messages}
      empty={getEmptyState()}
      renderItem={renderMessage}
    />
  );
}
