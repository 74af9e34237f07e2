export { NewNodeScreen as default } from "@/features/projects";
