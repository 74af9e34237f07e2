import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedList, type MessageModule } from "@/api";
import { Section } from "@/components";
import { MessageRow } from "./MessageRow";

const collapsedRowCount = 2;

/** The user's unread reminders of one module, for a list's `listHeader`. */
export function ReminderStrip({ module }: { module: MessageModule }) {
  const { t } = useTranslation("messages");
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: reminders, hasNextPage } = usePagedList("listMessages", {
    module,
    kind: "reminder",
    unread: true,
  });
  if (!reminders?.length) return null;

  const total = hasNextPage ? `${reminders.length}+` : reminders.length;
  const visibleReminders = isExpanded ? reminders : reminders.slice(0, collapsedRowCount);
  return (
    <View className="mb-3">
      <Section
        title={t("reminders.title", { total })}
        action={
          reminders.length > collapsedRowCount && {
            label: t(isExpanded ? "reminders.showFewer" : "reminders.showMore"),
            onPress: () => setIsExpanded(!isExpanded),
          }
        }
      >
        {visibleReminders.map((reminder) => (
          <MessageRow key={reminder.id} message={reminder} hidesCaption />
        ))}
      </Section>
    </View>
  );
}
