import { z } from "zod";
import { zLongText, zTitle, zTopicKind, zTopicParticipantIds } from "@/api";
import { zOptionalPickId, zPickedItem, zRequiredDate, zRequiredPickId } from "@/components";

export const topicSchema = z.object({
  title: zTitle,
  kind: zTopicKind.nullable().pipe(zTopicKind),
  problemStatement: zLongText,
  dueDate: zRequiredDate,
  departmentId: zOptionalPickId,
  ownerId: zRequiredPickId,
  reviewerId: zOptionalPickId,
  participantIds: z
    .array(zPickedItem)
    .transform((users) => users.map((user) => user.id))
    .pipe(zTopicParticipantIds),
});

export type TopicValues = z.input<typeof topicSchema>;
export type TopicOutput = z.output<typeof topicSchema>;
