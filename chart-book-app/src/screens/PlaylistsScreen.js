import Page from '../components/common/Page.js';

export default function PlaylistsScreen() {
  return <Page />;
}
