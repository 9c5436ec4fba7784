import Page from '../components/common/Page.js';

export default function ImportScreen() {
  return <Page />;
}
