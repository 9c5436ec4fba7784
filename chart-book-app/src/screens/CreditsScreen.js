import Page from '../components/common/Page.js';

export default function CreditsScreen() {
  return <Page />;
}
