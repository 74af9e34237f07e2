import fc from "fast-check";
import { createLayout, getDomain, labelHeight, spreadLabels } from "./layout";

const frame = { width: 300, height: 190, rightLabels: [], hasAxisLabels: true, formatTick: String };

it.each([
  ["no values", []],
  ["only gaps", [undefined]],
  ["one value", [7]],
  ["constant zeros", [0, 0]],
  ["constant negative values", [-3, -3]],
])("gives %s a domain of non-zero extent", (_name, values) => {
  const [min, max] = getDomain(values);

  expect(max).toBeGreaterThan(min);
});

it("keeps every value inside the plot", () => {
  const thousandths = fc.integer().map((value) => value / 1000);
  fc.assert(
    fc.property(fc.array(thousandths), fc.boolean(), (values, includesZero) => {
      const layout = createLayout({ ...frame, pointCount: values.length, values, includesZero });

      return values
        .map(layout.getY)
        .every((y) => y > layout.top - 0.01 && y < layout.bottom + 0.01);
    }),
    { seed: 1 },
  );
});

it("gives integer values only integer ticks", () => {
  const { ticks } = createLayout({ ...frame, pointCount: 2, values: [0, 1], includesZero: true });

  expect(ticks.map((tick) => tick.value)).toEqual([0, 1]);
});

it("selects the nearest point for a touch outside the plot", () => {
  const { getIndex, getX } = createLayout({ ...frame, pointCount: 3, values: [1, 2, 3] });

  expect([-20, getX(1), 900].map(getIndex)).toEqual([0, 1, 2]);
});

it("separates coinciding labels without exceeding maxY", () => {
  expect(spreadLabels([20, 100, 100], 100)).toEqual([20, 100 - labelHeight, 100]);
});
