import Page from '../components/common/Page.js';

export default function PlaylistScreen() {
  return <Page />;
}
