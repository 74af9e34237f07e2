export { NewDepartmentScreen as default } from "@/features/admin";
