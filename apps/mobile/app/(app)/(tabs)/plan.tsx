import { ScrollScreen } from "@/components";

export default function PlanRoute() {
  return <ScrollScreen isTab title="Plan" />;
}
