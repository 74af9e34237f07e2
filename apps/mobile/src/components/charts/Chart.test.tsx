import { fireEvent, render, screen } from "@testing-library/react-native";
import { Chart, LineSeries } from ".";

const values = [4, 6, 5];

function renderChart() {
  render(
    <Chart
      label="Output"
      pointCount={3}
      values={values}
      describePoint={(index) => `Point ${index}`}
    >
      <LineSeries values={values} />
    </Chart>,
  );
  const chart = screen.getByRole("img", { name: "Output" });
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });
  return (eventName: string, x: number) =>
    fireEvent(chart, eventName, { nativeEvent: { pageX: x, locationX: x } });
}

it("shows the point under a tap", () => {
  const fireTouch = renderChart();

  fireTouch("responderGrant", 290);
  fireTouch("responderRelease", 290);

  expect(screen.getByText("Point 2")).toBeOnTheScreen();
});

it("follows a horizontal drag", () => {
  const fireTouch = renderChart();

  fireTouch("responderGrant", 290);
  fireTouch("responderMove", 40);

  expect(screen.getByText("Point 0")).toBeOnTheScreen();
});

it("selects nothing during a vertical scroll", () => {
  const fireTouch = renderChart();

  fireTouch("responderGrant", 290);
  fireTouch("responderMove", 292);

  expect(screen.queryByText(/^Point/)).toBeNull();
});
