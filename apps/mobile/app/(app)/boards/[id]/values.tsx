export { BoardValueListScreen as default } from "@/features/boards";
