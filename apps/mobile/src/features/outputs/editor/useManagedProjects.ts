import { useEffect } from "react";
import { usePagedList } from "@/api";

/** Enough rows to make the picker scroll, which then requests the following pages. */
const minProjectCount = 20;

/** Returns the projects that match `query` and to which the user may add an output. */
export function useManagedProjects(query: string | undefined) {
  const projects = usePagedList("listProjects", { query });
  const { hasNextPage, fetchNextPage, error } = projects;
  const data = projects.data?.filter((project) => project.allowedActions.includes("createOutput"));
  const needsNextPage = hasNextPage && (data?.length ?? 0) < minProjectCount;

  useEffect(() => {
    if (needsNextPage && !error) fetchNextPage();
  }, [needsNextPage, error, fetchNextPage]);

  return { ...projects, data: needsNextPage && !data?.length ? undefined : data };
}
