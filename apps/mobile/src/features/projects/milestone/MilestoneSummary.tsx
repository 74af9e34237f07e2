import type { Milestone } from "@/api";
import { DueText } from "../DueText";
import { useMilestoneSummary } from "./useMilestoneSummary";

/** A milestone's date and progress, and its delay in red. It must be nested in a caption. */
export function MilestoneSummary({ milestone }: { milestone: Milestone }) {
  const formatSummary = useMilestoneSummary();
  return (
    <>
      {formatSummary(milestone)}
      {milestone.overdue && (
        <>
          {" · "}
          <DueText {...milestone} />
        </>
      )}
    </>
  );
}
