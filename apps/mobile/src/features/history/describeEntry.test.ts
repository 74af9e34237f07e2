import { anyTime, buildUserSummary } from "@dev/testing/builders";
import i18next from "i18next";
import type { AuditEntry } from "@/api";
import { createDateFormatter } from "@/formatting";
import { describeEntry } from "./describeEntry";

const dates = createDateFormatter("UTC", Date.parse(anyTime));

it.each<[Partial<AuditEntry>, string]>([
  [{ action: "created" }, "Created"],
  [{ action: "added", field: "file", after: "plan.pdf" }, "Added file: plan.pdf"],
  [{ action: "added", field: "passwordReset", after: "Ari" }, "Password reset code issued"],
  [{ field: "state", before: "in_progress", after: "submitted" }, "Submitted for review"],
  [{ field: "state", before: "rejected", after: "in_progress" }, "Resumed"],
  [{ field: "task.done", before: "false", after: "true" }, "Task completed"],
  [{ field: "dueDate", before: "2027-03-10", after: "2027-03-12" }, "Due date: 10 Mar → 12 Mar"],
  [{ field: "disposition", after: "use_as_is" }, "Disposition: Use as is"],
  [{ field: "title", before: "scrap", after: "{{x}} $t(back)" }, "Title: scrap → {{x}} $t(back)"],
  [{ field: "rootCauseSteps", before: "[]", after: '["Worn"]' }, "Root cause changed"],
  [{ field: "milestoneId", before: "Design freeze" }, "Milestone cleared"],
  [{ field: "fieldOfALaterRelease", after: "x" }, "Details changed"],
])("describes %j as %s", (fields, expected) => {
  const entry: AuditEntry = {
    id: "",
    action: "updated",
    actor: buildUserSummary(),
    createdAt: anyTime,
    ...fields,
  };

  expect(describeEntry(entry, i18next.getFixedT(null, "history"), dates)).toBe(expected);
});
