import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateTopicMutation, type Topic } from "@/api";
import { Banner, PickerSheet, useAction, type PickedItem } from "@/components";
import { useUserSource } from "@/features/directory";

/** Replaces the deactivated owner or reviewer and nothing else, which is all that review permits. */
export function ReassignmentBanner({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const users = useUserSource();
  const [updateTopic] = useUpdateTopicMutation();
  const { run } = useAction();
  const [isPicking, setIsPicking] = useState(false);
  const role = topic.owner.active ? "reviewer" : "owner";

  function reassign(user: PickedItem) {
    setIsPicking(false);
    const topicPatch = { version: topic.version, [`${role}Id`]: user.id };
    run(() => updateTopic({ id: topic.id, topicPatch }).unwrap(), {
      successMessage: t("team.reassigned", { name: user.label }),
    });
  }

  return (
    <>
      <Banner
        icon={UserX}
        text={t(`team.vacancies.${role}`)}
        action={{ label: t("team.reassign"), onPress: () => setIsPicking(true) }}
      />
      {isPicking && (
        <PickerSheet
          {...users}
          title={t(`team.pickers.${role}`)}
          selectedIds={[]}
          onPick={reassign}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
