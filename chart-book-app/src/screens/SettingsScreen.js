import Page from '../components/common/Page.js';

export default function SettingsScreen() {
  return <Page />;
}
