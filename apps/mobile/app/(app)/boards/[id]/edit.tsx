export { EditBoardScreen as default } from "@/features/boards";
