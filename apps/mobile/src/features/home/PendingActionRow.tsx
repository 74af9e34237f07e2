import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import GitPullRequestArrow from "lucide-react-native/icons/git-pull-request-arrow";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import type { PendingAction } from "@/api";
import { IconTile, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { describePendingAction } from "./describePendingAction";

const presentationsByRefType = {
  record: { icon: TriangleAlert, tone: "danger", listPath: "/records" },
  node: { icon: ClipboardCheck, tone: "action", listPath: "/nodes" },
  change: { icon: GitPullRequestArrow, tone: "action", listPath: "/changes" },
  topic: { icon: Lightbulb, tone: "action", listPath: "/topics" },
} as const;

export function PendingActionRow({ action }: { action: PendingAction }) {
  const dates = useDates();
  const { icon, tone, listPath } = presentationsByRefType[action.refType];
  const { title, details } = describePendingAction(action);
  const { needsNewOwner } = action;
  return (
    <Row
      leading={<IconTile icon={needsNewOwner ? UserX : icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(details, !needsNewOwner && dates.formatAge(action.waitingSince))}
      onPress={() => router.push(`${listPath}/${action.refId}`)}
    />
  );
}
