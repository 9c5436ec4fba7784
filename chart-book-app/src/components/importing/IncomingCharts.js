export default function IncomingCharts() {
  return null;
}
