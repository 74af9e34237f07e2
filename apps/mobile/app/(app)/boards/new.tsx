export { NewBoardScreen as default } from "@/features/boards";
