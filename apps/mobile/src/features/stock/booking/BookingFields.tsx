import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useController } from "react-hook-form";
import { Keyboard, Pressable, View } from "react-native";
import { zStockMoveDirection } from "@/api";
import { FieldFrame, Icon, Input, SegmentedControl, type IconComponent } from "@/components";
import { parseNumberText } from "@/formatting";
import { directionIcons } from "../directionIcons";
import type { Booking } from "./useBooking";

type BookingFieldsProps = {
  booking: Booking;
  /** "done" adds iOS's Done bar to the number pad, for a screen without a keyboard toolbar. */
  returnKeyType?: "default" | "done";
};

/** The direction and the quantity of a move. */
export function BookingFields({ booking, returnKeyType = "default" }: BookingFieldsProps) {
  const { form, shortageMessage } = booking;
  const { t } = useTranslation("stock");
  const { field: direction } = useController({ control: form.control, name: "direction" });
  const { field: quantity, fieldState } = useController({
    control: form.control,
    name: "quantity",
  });
  const errorMessage = shortageMessage ?? fieldState.error?.message;

  function stepQuantity(step: number) {
    const currentQuantity = Math.trunc(parseNumberText(quantity.value) ?? 0);
    quantity.onChange(String(Math.max(currentQuantity + step, 1)));
  }

  return (
    <>
      <SegmentedControl
        label={t("booking.direction")}
        options={zStockMoveDirection.options.map((value) => ({
          value,
          label: t(`booking.${value}`),
          icon: directionIcons[value],
        }))}
        value={direction.value}
        onChange={(value) => {
          direction.onChange(value);
          // The server's refusal of an Out does not apply to an In.
          form.clearErrors("quantity");
        }}
      />
      <FieldFrame label={t("booking.quantity")} errorMessage={errorMessage}>
        <View className="flex-row gap-3">
          <StepButton icon={Minus} label={t("booking.decrease")} onPress={() => stepQuantity(-1)} />
          <View className="flex-1">
            <Input
              aria-label={t("booking.quantity")}
              className="text-center"
              value={quantity.value}
              onChangeText={quantity.onChange}
              onSubmitEditing={() => Keyboard.dismiss()}
              status={errorMessage ? "error" : undefined}
              inputMode="numeric"
              returnKeyType={returnKeyType}
              selectTextOnFocus
              isLarge
            />
          </View>
          <StepButton icon={Plus} label={t("booking.increase")} onPress={() => stepQuantity(1)} />
        </View>
      </FieldFrame>
    </>
  );
}

type StepButtonProps = { icon: IconComponent; label: string; onPress: () => void };

function StepButton({ icon, label, onPress }: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-14 items-center justify-center rounded-control border border-control-border active:bg-separator"
    >
      <Icon icon={icon} color="neutral" />
    </Pressable>
  );
}
