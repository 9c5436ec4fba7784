import { usePreferences } from '../../stores/hooks.js';
import StudyPanel from './StudyPanel.js';

/** Diagrams and scales beside a chart. With both off it costs nothing, even while the band plays. */
export default function StudyStrip({ open, displayKey, selectedMeasure }) {
  const showDiagrams = usePreferences((state) => state.showDiagrams);
  const showScales = usePreferences((state) => state.showScales);
  if (!showDiagrams && !showScales) return null;
  return (
    <StudyPanel
      open={open}
      displayKey={displayKey}
      selectedMeasure={selectedMeasure}
      showDiagrams={showDiagrams}
      showScales={showScales}
    />
  );
}
