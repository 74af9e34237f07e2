import { z } from "zod";
import { zLongText, zTitle, zTopicKind, zTopicParticipantIds } from "@/api";
import { zPickedItem, zRequiredPick } from "@/components";

export const zDueDate = z.iso.date().nullable().pipe(z.iso.date());
export const zOwnerId = zRequiredPick.transform((owner) => owner.id);
const zOptionalId = zPickedItem.nullable().transform((picked) => picked?.id);

export const topicSchema = z.object({
  title: zTitle,
  kind: zTopicKind.nullable().pipe(zTopicKind),
  problemStatement: zLongText,
  dueDate: zDueDate,
  departmentId: zOptionalId,
  ownerId: zOwnerId,
  reviewerId: zOptionalId,
  participantIds: z
    .array(zPickedItem)
    .transform((users) => users.map((user) => user.id))
    .pipe(zTopicParticipantIds),
});

export type TopicValues = z.input<typeof topicSchema>;
export type TopicOutput = z.output<typeof topicSchema>;
