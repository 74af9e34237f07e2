import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import type { Change, ChangeDecision, Query } from "@/api";
import {
  Banner,
  ResourceGate,
  ScrollScreen,
  VerdictCard,
  WorkflowSteps,
  YourTurnChip,
} from "@/components";
import { Attachments } from "@/features/files";
import { History } from "@/features/history";
import { joinDetails, useDates } from "@/formatting";
import { ChangePointSection } from "./ChangePointSection";
import { ChecklistSection } from "./ChecklistSection";
import { DetailsSection } from "./DetailsSection";
import { useChangeActions } from "./useChangeActions";
import { listSteps } from "./workflow";

export function ChangeScreen() {
  const { t } = useTranslation("changes");
  return (
    <ResourceGate operationId="getChange" title={t("change")}>
      {(change, query) => <ChangeDetail change={change} query={query} />}
    </ResourceGate>
  );
}

function ChangeDetail({ change, query }: { change: Change; query: Query<Change> }) {
  const { t } = useTranslation("changes");
  const { id, number, type, state, isYourTurn, blockedReason } = change;
  const { footer, sheet } = useChangeActions(change, query);
  const waitingNames = change.waitingFor.map((user) => user.displayName).join(t("nameSeparator"));

  return (
    <ScrollScreen
      title={change.title}
      subtitle={joinDetails(t("number", { number }), t("typeChange", { type: t(`types.${type}`) }))}
      query={query}
      actions={isYourTurn && <YourTurnChip />}
      headerContent={
        <WorkflowSteps
          steps={listSteps(state).map((value) => ({ value, label: t(`states.${value}`) }))}
          current={state}
          waitingFor={!isYourTurn && waitingNames}
        />
      }
      toolbar={
        blockedReason && !footer ? <Banner icon={TriangleAlert} text={blockedReason} /> : null
      }
      footer={footer}
    >
      {change.decision && <DecisionCard decision={change.decision} />}
      <DetailsSection change={change} />
      <ChangePointSection change={change} />
      <ChecklistSection change={change} query={query} />
      <Attachments parentType="change" parentId={id} />
      <History refType="change" refId={id} />
      {sheet}
    </ScrollScreen>
  );
}

function DecisionCard({ decision }: { decision: ChangeDecision }) {
  const { t } = useTranslation("changes");
  const dates = useDates();
  const { isApproved, decidedBy, decidedAt, comment } = decision;
  return (
    <VerdictCard
      icon={isApproved ? CircleCheck : CircleX}
      tone={isApproved ? "success" : "danger"}
      title={t(isApproved ? "decision.approvedBy" : "decision.rejectedBy", {
        name: decidedBy.displayName,
      })}
      subtitle={dates.formatDateTime(decidedAt)}
      comment={comment}
    />
  );
}
