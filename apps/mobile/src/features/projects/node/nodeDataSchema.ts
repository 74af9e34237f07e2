import i18next from "i18next";
import { z } from "zod";
import { zLongText, zShortText } from "@/api";

export const maxFieldCount = 100;

const zDataField = z.object({ name: zShortText.trim(), value: zLongText.trim() });

/** Converts the editor's rows to a NodePatch's data and dataKeys. A blank row is omitted. */
export const nodeDataSchema = z
  .object({ fields: z.array(zDataField).max(maxFieldCount) })
  .superRefine(({ fields }, context) => {
    const seenNames = new Set<string>();
    fields.forEach(({ name, value }, index) => {
      const addIssue = (message: string) =>
        context.addIssue({ code: "custom", path: ["fields", index, "name"], message });
      if (!name && value) addIssue(i18next.t("form.required"));
      if (name && seenNames.has(name)) addIssue(i18next.t("projects:data.duplicateName"));
      seenNames.add(name);
    });
  })
  .transform(({ fields }) => {
    const namedFields = fields.filter(({ name }) => name);
    return {
      data: Object.fromEntries(namedFields.map(({ name, value }) => [name, value])),
      dataKeys: namedFields.map(({ name }) => name),
    };
  });
