export { OrderScreen as default } from "@/features/salesOrders";
