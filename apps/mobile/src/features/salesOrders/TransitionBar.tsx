import Check from "lucide-react-native/icons/check";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import { useTransitionSalesOrderMutation, type SalesOrder } from "@/api";
import { ActionBar, useAction } from "@/components";

const transitions = {
  ship: { state: "shipped", icon: Truck },
  close: { state: "closed", icon: Check },
} as const;

type TransitionBarProps = { order: SalesOrder; actionName: keyof typeof transitions };

export function TransitionBar({ order, actionName }: TransitionBarProps) {
  const { t } = useTranslation("salesOrders");
  const [transitionOrder] = useTransitionSalesOrderMutation();
  const action = useAction();
  const { id, number, version } = order;
  const { state, icon } = transitions[actionName];
  const label = t(`${actionName}.label`);

  const confirmTransition = () =>
    action.run(() => transitionOrder({ id, salesOrderTransition: { state, version } }).unwrap(), {
      confirmation: {
        title: t(`${actionName}.question`, { number }),
        message: t(`${actionName}.message`),
        confirmLabel: label,
      },
      successMessage: t(`${actionName}.done`),
    });

  return (
    <ActionBar primary={{ label, icon, isLoading: action.isRunning, onPress: confirmTransition }} />
  );
}
