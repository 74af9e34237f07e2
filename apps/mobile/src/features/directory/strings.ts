export const directoryStrings = {
  department: "Department",
  noUsers: "Nobody can be chosen here yet.",
  noDepartments: "There are no departments yet. An administrator can add them.",
} as const;
