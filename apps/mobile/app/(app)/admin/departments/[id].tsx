export { EditDepartmentScreen as default } from "@/features/admin";
