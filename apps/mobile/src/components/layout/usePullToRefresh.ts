import { useState } from "react";
import { addTagTypes as allTags, type Query } from "@/api";
import { baseApi } from "@/api/baseApi";
import { useAppDispatch } from "@/store/hooks";

/** Refetches the screen's query and, through their tags, the queries of its sections. */
export function usePullToRefresh(query: Query<unknown> | undefined) {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    dispatch(baseApi.util.invalidateTags([...allTags]));
    void Promise.resolve(query?.refetch()).finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
