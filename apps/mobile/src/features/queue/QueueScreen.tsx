import CloudCheck from "lucide-react-native/icons/cloud-check";
import { useTranslation } from "react-i18next";
import { toThrowable } from "@/api";
import { ActionBar, ListScreen, Section, useAction } from "@/components";
import { checkServerAndSend, useQueueEntries } from "@/offline";
import { useAppDispatch } from "@/store/hooks";
import { EntryCard } from "./EntryCard";

export function QueueScreen() {
  const { t } = useTranslation("queue");
  const dispatch = useAppDispatch();
  const sending = useAction();
  const entries = useQueueEntries();
  const waitingEntries = entries.filter((entry) => entry.status === "waiting");
  const stoppedEntries = entries.filter((entry) => entry.status !== "waiting");
  const send = () => dispatch(checkServerAndSend());

  async function sendNow() {
    const error = await send();
    if (error) throw toThrowable(error);
  }

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("subtitle")}
      query={{
        data: [...stoppedEntries, ...waitingEntries],
        error: undefined,
        fetchedAt: undefined,
        isFetching: false,
        refetch: send,
      }}
      getKey={(entry) => entry.clientId}
      empty={{ icon: CloudCheck, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(entry) => (
        <>
          {entry === stoppedEntries[0] && <Section title={t("needsAttention")} />}
          {entry === waitingEntries[0] && <Section title={t("waiting")} />}
          <EntryCard entry={entry} />
        </>
      )}
      footer={
        waitingEntries.length > 0 && (
          <ActionBar
            primary={{
              label: t("sendNow"),
              isLoading: sending.isRunning,
              onPress: () => sending.run(sendNow),
            }}
          />
        )
      }
    />
  );
}
