import Activity from "lucide-react-native/icons/activity";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { IconTile } from "@/components";
import { getRuleName, type RuleName } from "./nelsonRules";
import type { Signal } from "./signals";

const nonDirectionalRules: RuleName[] = ["alternation", "stratification", "mixture"];

export function ViolationIcon({ violation }: Pick<Signal, "violation">) {
  if (!violation || nonDirectionalRules.includes(getRuleName(violation.rule))) {
    return <IconTile icon={Activity} tone="warning" />;
  }
  return <IconTile icon={violation.isUpward ? TrendingUp : TrendingDown} tone="warning" />;
}
