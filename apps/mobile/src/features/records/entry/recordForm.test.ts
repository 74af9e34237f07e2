import type { TemplateField } from "@/api";
import { createRecordSchema, toFormValues, type RecordFormValues } from "./recordForm";

const gap: TemplateField = { key: "gap", label: "Gap", type: "number", required: false };
const sealed: TemplateField = { key: "sealed", label: "Sealed", type: "bool", required: false };
const note: TemplateField = { key: "note", label: "Note", type: "text", required: false };

function parseForm(fields: TemplateField[], inputs: Partial<RecordFormValues>) {
  const formValues = Object.assign(toFormValues(fields, { values: {} }), inputs);
  const { data, error } = createRecordSchema(fields).safeParse(formValues);
  const issues = error?.issues.map(({ path, message }) => [path.join("."), message]);
  return { values: data?.values, issues };
}

describe("record schema", () => {
  it("omits blank fields instead of storing zero or No", () => {
    expect(parseForm([gap, sealed, note], { text_0_note: " dent " }).values).toEqual({
      note: "dent",
    });
  });

  it("keeps a zero reading and a No answer", () => {
    expect(parseForm([gap, sealed], { text_0_gap: "0", answer_sealed: false }).values).toEqual({
      gap: 0,
      sealed: false,
    });
  });

  it("keeps the leading zeros of text", () => {
    expect(parseForm([note], { text_0_note: "007" }).values).toEqual({ note: "007" });
  });

  it("returns a subgroup as an array", () => {
    const inputs = { text_0_gap: "1,5", text_1_gap: "-2" };
    expect(parseForm([{ ...gap, subgroupSize: 2 }], inputs).values).toEqual({ gap: [1.5, -2] });
  });

  it("reports the blank reading of an incomplete subgroup", () => {
    expect(parseForm([{ ...gap, subgroupSize: 2 }], { text_0_gap: "1" }).issues).toEqual([
      ["text_1_gap", "Enter all 2 readings."],
    ]);
  });

  it("reports an unanswered required question", () => {
    expect(parseForm([{ ...sealed, required: true }], {}).issues).toEqual([
      ["answer_sealed", "This is required."],
    ]);
  });

  it("reports text that is not a number", () => {
    expect(parseForm([gap], { text_0_gap: "1.2.3" }).issues).toEqual([
      ["text_0_gap", "Enter a number of up to 15 digits, such as 12.5."],
    ]);
  });

  it("reports a record without any value", () => {
    expect(parseForm([gap, note], {}).issues).toEqual([
      ["text_0_gap", "Enter at least one value."],
    ]);
  });

  it("parses prefilled inputs back to their values, without removed fields", () => {
    const fields = [{ ...gap, subgroupSize: 2 }, sealed, note];
    const values = { gap: [0.0000001, 3], sealed: false, note: "dent" };
    const formValues = toFormValues(fields, { values: { ...values, removed: 1 } });
    expect(parseForm(fields, formValues).values).toEqual(values);
  });
});
