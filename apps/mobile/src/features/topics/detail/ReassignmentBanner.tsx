import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { useUpdateTopicMutation, type Topic } from "@/api";
import { Banner } from "@/components";
import { useReassignment } from "@/features/directory";

/** Replaces the deactivated owner or reviewer and nothing else, which is all that review permits. */
export function ReassignmentBanner({ topic }: { topic: Topic }) {
  const { t } = useTranslation("topics");
  const [updateTopic] = useUpdateTopicMutation();
  const { id, version, owner } = topic;
  const role = owner.active ? "reviewer" : "owner";
  const reassignment = useReassignment(
    (userId) => updateTopic({ id, topicPatch: { version, [`${role}Id`]: userId } }).unwrap(),
    { title: t(`team.pickers.${role}`) },
  );
  return (
    <>
      <Banner icon={UserX} text={t(`team.vacancies.${role}`)} action={reassignment.action} />
      {reassignment.sheet}
    </>
  );
}
