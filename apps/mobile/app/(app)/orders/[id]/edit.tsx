export { EditOrderScreen as default } from "@/features/salesOrders";
