export { InvitationListScreen as default } from "@/features/admin";
