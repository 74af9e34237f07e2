export { BoardScreen as default } from "@/features/boards";
