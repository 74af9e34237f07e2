export { EditOrderScreen } from "./EditOrderScreen";
export { NewOrderScreen } from "./NewOrderScreen";
export { OrderListScreen } from "./OrderListScreen";
export { OrderScreen } from "./OrderScreen";
