export { TeamBoardScreen as default } from "@/features/projects";
