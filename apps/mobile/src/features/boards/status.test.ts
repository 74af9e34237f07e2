import { findPassedThreshold } from "./status";

it.each([
  ["higher", 380, 320, 380, undefined],
  ["higher", 380, 320, 320, "amber"],
  ["higher", 380, 320, 319, "red"],
  ["lower", 15, 45, 15, undefined],
  ["lower", 15, 45, 46, "red"],
  ["lower", undefined, 0, 0.1, "red"],
  ["lower", undefined, undefined, 9, undefined],
] as const)(
  "with direction %s, amber %s and red %s, %s passes %s",
  (direction, amberThreshold, redThreshold, value, expectedStatus) => {
    const thresholds = { direction, amberThreshold, redThreshold };

    expect(findPassedThreshold(thresholds, value)).toBe(expectedStatus);
  },
);
