import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import SearchIcon from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ListQuery, Query } from "@/api";
import { EmptyState, type EmptyStateProps } from "../states/EmptyState";
import { QueryContent, QueryPlaceholder } from "../states/QueryPlaceholder";
import { HeaderButton } from "./Header";
import { Screen, type ScreenProps } from "./Screen";
import { ContentEnd } from "./ScrollScreen";
import { SearchBox } from "./SearchBox";
import { usePullToRefresh } from "./usePullToRefresh";
import type { Search } from "./useSearch";

type ListScreenProps<Item> = ScreenProps & {
  query: Query<Item[]> & Partial<ListQuery<Item>>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Defaults to the item's id. */
  getKey?: (item: Item) => string;
  empty: Omit<EmptyStateProps, "action">;
  /** Adds "+" to the header and a button to the empty state. */
  create?: { label: string; onPress: () => void } | false;
  search?: Search;
  /** Opens the screen with the search box shown. */
  isSearchOpen?: boolean;
  /** Whether a filter is set, so that an empty list means "no match". */
  isFiltered?: boolean;
  /** Scrolls with the rows, above them. */
  listHeader?: ReactNode;
};

function getItemId(item: object, index: number): string {
  return "id" in item ? String(item.id) : String(index);
}

/** A virtualised, paged list with search, pull to refresh and every state. */
export function ListScreen<Item extends object>(props: ListScreenProps<Item>) {
  const { query, renderItem, getKey, empty, create, search, isFiltered, listHeader, ...screen } =
    props;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const refresh = usePullToRefresh(query);
  const [isSearchOpen, setIsSearchOpen] = useState(props.isSearchOpen ?? false);

  function toggleSearch() {
    search?.setText("");
    setIsSearchOpen(!isSearchOpen);
  }

  function renderEmptyList() {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (isFiltered || search?.query) {
      return (
        <EmptyState
          icon={SearchX}
          title={t("states.noMatch")}
          message={t("states.noMatchMessage")}
        />
      );
    }
    return <EmptyState {...empty} action={create && { ...create, icon: Plus }} />;
  }

  return (
    <Screen
      {...screen}
      query={query}
      actions={
        <>
          {search && (
            <HeaderButton
              icon={isSearchOpen ? X : SearchIcon}
              label={t(isSearchOpen ? "closeSearch" : "search")}
              onPress={toggleSearch}
            />
          )}
          {screen.actions}
          {create && <HeaderButton icon={Plus} {...create} />}
        </>
      }
      headerContent={
        search && isSearchOpen ? <SearchBox search={search} autoFocus /> : screen.headerContent
      }
    >
      <FlashList
        data={query.data}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getKey ?? getItemId}
        // New rows arrive at the top, and should be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList reports the end only once, so it gets no handler while that call would be ignored.
        onEndReached={isFocused && !query.isFetching ? query.fetchNextPage : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={<>{listHeader}</>}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          <>
            {query.hasNextPage && <NextPageState query={query} />}
            <ContentEnd {...screen} />
          </>
        }
        {...refresh}
      />
    </Screen>
  );
}

function NextPageState({ query }: { query: Query<unknown> & Partial<ListQuery<unknown>> }) {
  if (!query.isFetching && !query.error) return null;
  const refetch = () => Promise.resolve(query.fetchNextPage?.());
  return <QueryContent query={{ ...query, data: undefined, refetch }}>{() => null}</QueryContent>;
}
