import { formatActual } from "./formatActual";

it.each([
  [6, [4, 6], "6"],
  [6, [4.7, undefined, 6], "6.0"],
  [1200, [0.12345], "1,200.00"],
  [0.12345, [4.7], "0.12345"],
])("formats %s beside the actuals %j as %s", (value, actuals, expectedText) => {
  const series = actuals.map((actual) => ({ periodKey: "2027-01", target: 5, value: actual }));

  expect(formatActual(value, { series })).toBe(expectedText);
});
