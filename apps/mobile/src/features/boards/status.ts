import type { Board, BoardStatus } from "@/api";
import type { Tone } from "@/components";
import type { ColorName } from "@/theme/tokens";

export const statusStyles = {
  green: { tone: "success", color: "board-green" },
  amber: { tone: "warning", color: "board-amber" },
  red: { tone: "danger", color: "board-red" },
} as const satisfies Record<BoardStatus, { tone: Tone; color: ColorName }>;

type Thresholds = Pick<Board, "direction" | "amberThreshold" | "redThreshold">;

/** Returns the thresholds that are set, amber before red. */
export function listThresholds({ amberThreshold, redThreshold }: Thresholds) {
  const thresholds = [
    { status: "amber", value: amberThreshold },
    { status: "red", value: redThreshold },
  ] as const;
  return thresholds.flatMap(({ status, value }) =>
    value === undefined ? [] : [{ status, value }],
  );
}

/** Returns the worst threshold that a typed value passes. The stored status is the server's. */
export function findPassedThreshold(board: Thresholds, value: number) {
  return listThresholds(board)
    .filter((threshold) =>
      board.direction === "higher" ? value < threshold.value : value > threshold.value,
    )
    .at(-1)?.status;
}
