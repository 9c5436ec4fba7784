import Page from '../components/common/Page.js';

export default function AddonsScreen() {
  return <Page />;
}
