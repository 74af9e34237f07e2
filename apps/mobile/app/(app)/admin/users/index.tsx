export { UserListScreen as default } from "@/features/admin";
