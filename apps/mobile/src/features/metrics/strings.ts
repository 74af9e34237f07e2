export const metricsStrings = {
  name: "Name",
  department: "Department",
  unit: "Unit",
  direction: "Better when",
  directions: { higher: "Higher", lower: "Lower" },
  directionRules: { higher: "Higher is better", lower: "Lower is better" },
  waiting: "Waiting to send",
  startTopic: "Start an improvement topic",
} as const;
