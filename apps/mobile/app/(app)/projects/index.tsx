export { ProjectListScreen as default } from "@/features/projects";
