import Page from '../components/common/Page.js';

export default function ChartScreen() {
  return <Page />;
}
