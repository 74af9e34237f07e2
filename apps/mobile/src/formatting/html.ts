const entities: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup that is safe to insert into a page. Only the `html` tag creates it. */
class Markup {
  constructor(readonly text: string) {}
}

export type Html = Markup;
type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => entities[character] ?? character);
}

/** A template tag for printed pages. It escapes every value that is not itself from this tag. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join(""),
  );
}
