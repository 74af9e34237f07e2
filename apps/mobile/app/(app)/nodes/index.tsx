export { NodeListScreen as default } from "@/features/projects";
