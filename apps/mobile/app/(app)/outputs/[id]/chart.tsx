export { ControlChartScreen as default } from "@/features/controlCharts";
