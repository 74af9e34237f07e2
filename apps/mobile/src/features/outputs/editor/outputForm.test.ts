import {
  getChanges,
  newFieldValues,
  outputSchema,
  toFieldInput,
  type OutputFormValues,
  type TemplateFieldValues,
} from "./outputForm";

function buildValues(field: Partial<TemplateFieldValues>): OutputFormValues {
  return {
    projectId: { id: "project", label: "Valve housing V2" },
    kind: "standard",
    title: "Final inspection",
    reviewDepartmentId: null,
    templateFields: [{ ...newFieldValues, label: "Gap", ...field }],
  };
}

function listIssuePaths(values: OutputFormValues) {
  return outputSchema.safeParse(values).error?.issues.map(({ path }) => path.join("."));
}

describe("toFieldInput", () => {
  it("keeps a limit of 0, and omits a blank limit and a new field's key", () => {
    expect(toFieldInput({ ...newFieldValues, label: "Gap", min: "0" })).toEqual({
      label: "Gap",
      type: "number",
      required: true,
      min: 0,
    });
  });

  it("drops the number properties of a field that became a question", () => {
    const field = { ...newFieldValues, label: "Sealed", max: "5", unit: "mm", subgroupSize: 3 };
    expect(toFieldInput({ ...field, type: "bool", expectedAnswer: "no" })).toEqual({
      label: "Sealed",
      type: "bool",
      required: true,
      expectedAnswer: false,
    });
  });
});

describe("outputSchema", () => {
  it("rejects a maximum below the minimum", () => {
    expect(listIssuePaths(buildValues({ min: "2,6", max: "2.4" }))).toEqual([
      "templateFields.0.max",
    ]);
  });

  it("ignores the hidden limits of a text field", () => {
    expect(listIssuePaths(buildValues({ type: "text", min: "abc" }))).toBeUndefined();
  });
});

describe("getChanges", () => {
  it("omits the fields when only the title was edited", () => {
    const initial = buildValues({ key: "gap" });
    expect(getChanges(initial, { ...initial, title: "Audit" })).toEqual({ title: "Audit" });
  });
});
