import Page from '../components/common/Page.js';

export default function EditorScreen() {
  return <Page />;
}
