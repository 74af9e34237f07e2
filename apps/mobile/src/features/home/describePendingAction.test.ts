import { anyTime, buildUserSummary, createId } from "@dev/testing/builders";
import type { PendingAction } from "@/api";
import { describePendingAction } from "./describePendingAction";

const record: PendingAction = {
  refType: "record",
  refId: createId(),
  title: "Final inspection",
  waitingSince: anyTime,
  requester: buildUserSummary({ displayName: "Lena Tran" }),
};
const boreField = { key: "bore", label: "Bore diameter", unit: "mm" };

describe("describePendingAction", () => {
  it("names a record's failed field, reading and lot", () => {
    const failedField = { ...boreField, readings: [12.08] };

    expect(describePendingAction({ ...record, lot: "2701-B", failedField })).toEqual({
      title: "Bore diameter out of spec",
      details: "12.08 mm · Lot 2701-B",
    });
  });

  it("gives the range of a subgroup's readings", () => {
    const failedField = { ...boreField, readings: [12.08, 11.99, 12.01] };

    expect(describePendingAction({ ...record, failedField }).details).toBe(
      "11.99 to 12.08 mm · Lena Tran",
    );
  });

  it("gives no reading for a yes/no field", () => {
    const failedField = { key: "burrs", label: "Free of burrs", readings: [] };

    expect(describePendingAction({ ...record, failedField }).details).toBe("Lena Tran");
  });

  it("names a change's number and author", () => {
    const change = { ...record, refType: "change", title: "New coolant", number: 14 } as const;

    expect(describePendingAction(change)).toEqual({
      title: "Approve: New coolant",
      details: "CH-14 · Lena Tran",
    });
  });

  it("names the former owner of an unassigned topic", () => {
    const topic = { ...record, refType: "topic", title: "Long waits", number: 5 } as const;

    expect(describePendingAction({ ...topic, needsNewOwner: true })).toEqual({
      title: "Reassign: Long waits",
      details: "IT-5 · Was Lena Tran",
    });
  });
});
