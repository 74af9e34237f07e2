export { OrderListScreen as default } from "@/features/salesOrders";
