export const directoryStrings = {
  department: "Department",
  noUsers: "Nobody can be chosen here yet.",
  noDepartments: "There are no departments yet. An administrator can add them.",
  reassignment: {
    action: "Reassign",
    title: "Choose a new owner",
    success: "Reassigned to {{name}}",
  },
} as const;
