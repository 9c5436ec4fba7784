import Page from '../components/common/Page.js';

export default function AccountScreen() {
  return <Page />;
}
