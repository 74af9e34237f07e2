import type { Output, Query } from "@/api";
import { useTemplateCatalogue } from "@/offline";
import { useCurrentUser } from "@/session";

/** Searches the phone's catalogue. The templates of the user's department come first. */
export function useMatchingTemplates(searchText: string | undefined): Query<Output[]> {
  const catalogue = useTemplateCatalogue();
  const { departmentId } = useCurrentUser();
  const words = searchText?.toLowerCase().split(/\s+/) ?? [];
  const getRank = (template: Output) => (template.reviewDepartmentId === departmentId ? 0 : 1);
  const data = catalogue.data
    ?.filter(({ title, projectTitle, reviewDepartmentName }) => {
      const text = `${title} ${projectTitle} ${reviewDepartmentName}`.toLowerCase();
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => getRank(first) - getRank(second));
  return { ...catalogue, data };
}
