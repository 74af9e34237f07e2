export { NodeScreen as default } from "@/features/projects";
