export { PlanScreen as default } from "@/features/planHub";
