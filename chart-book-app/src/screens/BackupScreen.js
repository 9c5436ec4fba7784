import Page from '../components/common/Page.js';

export default function BackupScreen() {
  return <Page />;
}
