import Page from '../components/common/Page.js';

export default function SongListScreen() {
  return <Page />;
}
