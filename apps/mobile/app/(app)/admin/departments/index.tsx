export { DepartmentListScreen as default } from "@/features/admin";
