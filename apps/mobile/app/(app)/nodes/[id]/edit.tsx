export { EditNodeScreen as default } from "@/features/projects";
