import { useTranslation } from "react-i18next";
import type { NodeState } from "@/api";
import { Chip, type Tone } from "@/components";

const toneByState: Record<NodeState, Tone> = {
  todo: "neutral",
  in_progress: "info",
  submitted: "info",
  rejected: "danger",
  done: "success",
};

export function NodeStateChip({ state }: { state: NodeState }) {
  const { t } = useTranslation("projects");
  return <Chip tone={toneByState[state]} label={t(`states.${state}`)} />;
}
