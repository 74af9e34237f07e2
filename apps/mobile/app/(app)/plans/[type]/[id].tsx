export { EditPlanLineScreen as default } from "@/features/manufacturing";
