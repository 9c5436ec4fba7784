import Page from '../components/common/Page.js';

export default function RecordingsScreen() {
  return <Page />;
}
