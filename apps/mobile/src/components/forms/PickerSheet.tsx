import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListQuery, Query } from "@/api";
import { SearchBox } from "../layout/SearchBox";
import { useSearch } from "../layout/useSearch";
import { Sheet } from "../overlays/Sheet";
import { NoteRow } from "../Row";
import { QueryContent } from "../states/QueryPlaceholder";
import { OptionRow } from "./OptionRow";
import type { PickedItem } from "./schemas";

export type PickerOption = PickedItem & { description?: string; leading?: ReactNode };

export type PickerSource<Item> = {
  /** A hook that returns the items that match the search text. */
  useItems: (searchText: string | undefined) => Query<Item[]> & Partial<ListQuery<Item>>;
  toOption: (item: Item) => PickerOption;
  /** Shown when there is nothing to pick. */
  emptyText: string;
};

type PickerListProps<Item> = PickerSource<Item> & {
  selectedIds: string[];
  onPick: (picked: PickedItem, item: Item) => void;
};

/** A searchable list in a tall sheet. */
export function PickerSheet<Item>({
  title,
  onClose,
  ...list
}: PickerListProps<Item> & { title: string; onClose: () => void }) {
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <PickerList {...list} />
    </Sheet>
  );
}

function PickerList<Item>({
  useItems,
  toOption,
  emptyText,
  selectedIds,
  onPick,
}: PickerListProps<Item>) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useItems(search.query);
  return (
    <>
      <View className="px-4 pb-2">
        <SearchBox search={search} />
      </View>
      <BottomSheetFlatList
        data={query.data}
        keyExtractor={(item: Item) => toOption(item).id}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => query.fetchNextPage?.()}
        renderItem={({ item }: { item: Item }) => {
          const { id, ...option } = toOption(item);
          const pickItem = () => onPick({ id, label: option.label }, item);
          return <OptionRow {...option} isSelected={selectedIds.includes(id)} onPress={pickItem} />;
        }}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => <NoteRow text={search.query ? t("states.noMatch") : emptyText} />}
          </QueryContent>
        }
      />
    </>
  );
}
