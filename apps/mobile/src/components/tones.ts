import type { ColorName } from "@/theme/tokens";

/** The meanings of chips and icon tiles. "action" is only for "your turn". */
export const tones = {
  neutral: { color: "neutral", backgroundClass: "bg-neutral-soft" },
  info: { color: "info", backgroundClass: "bg-info-soft" },
  action: { color: "action", backgroundClass: "bg-action-soft" },
  success: { color: "success", backgroundClass: "bg-success-soft" },
  danger: { color: "danger", backgroundClass: "bg-danger-soft" },
  warning: { color: "warning", backgroundClass: "bg-warning-border" },
} as const satisfies Record<string, { color: ColorName; backgroundClass: string }>;

export type Tone = keyof typeof tones;
