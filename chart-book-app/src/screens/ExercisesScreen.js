import Page from '../components/common/Page.js';

export default function ExercisesScreen() {
  return <Page />;
}
