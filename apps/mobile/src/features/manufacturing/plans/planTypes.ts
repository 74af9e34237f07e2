import { useLocalSearchParams } from "expo-router";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Handshake from "lucide-react-native/icons/handshake";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Truck from "lucide-react-native/icons/truck";
import { zPlanLineType, type PlanLineType } from "@/api";

export const planTypes = {
  sop: { icon: Handshake, periodKind: "month" },
  forecast: { icon: TrendingUp, periodKind: "month" },
  mps: { icon: CalendarRange, periodKind: "week" },
  mrp: { icon: Truck, periodKind: "week" },
} as const;

/** Reads the route's plan type. A link with an unknown type opens the master schedule. */
export function usePlanTypeParam(): PlanLineType {
  return zPlanLineType.catch("mps").parse(useLocalSearchParams().type);
}
