export { YourTurnScreen as default } from "@/features/home";
