export { NewInvitationScreen as default } from "@/features/admin";
