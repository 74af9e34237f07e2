import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pills, useSearch } from "@/components";
import { useCurrentUser } from "@/session";

type DepartmentItem = { name: string; departmentId: string; departmentName: string };

/** Searches, filters and groups a complete list on the phone. The user's department comes first. */
export function useDepartmentGroups<Item extends DepartmentItem>(items: Item[] | undefined) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const search = useSearch();
  const [chosenId, setChosenId] = useState<string>();

  const namesById = new Map(items?.map((item) => [item.departmentId, item.departmentName]));
  const departments = [...namesById]
    .map(([id, name]) => ({ id, name, isOwn: id === user.departmentId }))
    .sort((a, b) => Number(b.isOwn) - Number(a.isOwn) || a.name.localeCompare(b.name));
  const departmentId = chosenId && namesById.has(chosenId) ? chosenId : undefined;
  const searchText = search.query?.toLowerCase() ?? "";
  const matches = items?.filter((item) => item.name.toLowerCase().includes(searchText));

  return {
    search,
    departmentId,
    groups:
      matches &&
      departments
        .filter(({ id }) => !departmentId || id === departmentId)
        .map(({ id, name }) => ({
          name,
          items: matches.filter((item) => item.departmentId === id),
        })),
    pills: departments.length > 1 && (
      <Pills
        value={departmentId}
        onChange={setChosenId}
        options={[
          { value: undefined, label: t("all") },
          ...departments.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    ),
  };
}
