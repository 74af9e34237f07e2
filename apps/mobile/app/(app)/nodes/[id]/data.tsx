export { NodeDataScreen as default } from "@/features/projects";
