export { BoardListScreen as default } from "@/features/boards";
