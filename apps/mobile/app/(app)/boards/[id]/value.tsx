export { BoardValueScreen as default } from "@/features/boards";
