import { parseResponse } from "./responseSchemas";

it("accepts an ID without RFC version bits, which another client may have generated", () => {
  const id = "00000001-0000-0000-0000-000000000002";
  const department = {
    id,
    orgId: id,
    name: "Paint",
    memberCount: 0,
    version: 1,
    updatedAt: "2027-01-12T08:00:00Z",
  };

  expect(parseResponse("getDepartment", department).success).toBe(true);
});
