import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import type { Query } from "@/api";
import { PickerField, type PickedItem, type PickerFieldProps } from "@/components";
import { searchTimeZones } from "./timeZones";

function useTimeZones(searchText: string | undefined): Query<PickedItem[]> {
  return {
    data: useMemo(() => searchTimeZones(searchText), [searchText]),
    error: undefined,
    fetchedAt: undefined,
    isFetching: false,
    refetch: () => Promise.resolve(),
  };
}

export function TimeZoneField<Values extends FieldValues, Output>(
  field: Omit<PickerFieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("admin");
  return (
    <PickerField
      {...field}
      label={t("organisation.timeZone")}
      hint={t("organisation.timeZoneHint")}
      source={{
        useItems: useTimeZones,
        toOption: (timeZone) => timeZone,
        emptyText: t("organisation.noTimeZones"),
      }}
    />
  );
}
