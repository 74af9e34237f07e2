export { EditMilestoneScreen as default } from "@/features/projects";
