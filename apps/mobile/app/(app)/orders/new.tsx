export { NewOrderScreen as default } from "@/features/salesOrders";
