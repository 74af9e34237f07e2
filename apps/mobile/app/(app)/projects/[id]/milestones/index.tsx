export { MilestoneListScreen as default } from "@/features/projects";
