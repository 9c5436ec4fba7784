import Page from '../components/common/Page.js';

export default function ChordLookupScreen() {
  return <Page />;
}
