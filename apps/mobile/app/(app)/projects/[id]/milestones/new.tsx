export { NewMilestoneScreen as default } from "@/features/projects";
