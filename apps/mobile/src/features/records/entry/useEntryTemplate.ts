import { skipToken, useApiQuery, type Output, type Query } from "@/api";
import { useTemplateCatalogue } from "@/offline";

export type EntryTemplate = Pick<
  Output,
  "id" | "title" | "templateVersion" | "templateFields" | "reviewers"
> & { projectTitle?: string };

/** The version that a queued entry was captured on, and the template's title at that time. */
type CapturedTemplate = { templateVersion: number; title: string };

/**
 * Returns a template from the phone's catalogue. It asks the server only for what the catalogue
 * lacks: an archived or very new template, or the earlier version that `captured` names.
 */
export function useEntryTemplate(id: string, captured?: CapturedTemplate): Query<EntryTemplate> {
  const catalogue = useTemplateCatalogue();
  const current = catalogue.data?.find((template) => template.id === id);
  const needsVersion = captured && captured.templateVersion !== current?.templateVersion;
  const output = useApiQuery("getOutput", current || captured ? skipToken : { id });
  const version = useApiQuery(
    "getTemplateVersion",
    needsVersion ? { id, number: captured.templateVersion } : skipToken,
  );

  if (!needsVersion) return current ? { ...catalogue, data: current } : output;
  const templateFields = version.data?.templateFields;
  return {
    ...version,
    data: templateFields && { id, reviewers: [], ...current, ...captured, templateFields },
  };
}
