import { useMemo, useState } from 'react';
import { localPaperSize } from '../../services/exporting/chartExport.js';
import { usePreferences } from '../../stores/hooks.js';

const removeLoop = (item) => ({ ...item, settings: { ...item.settings, loop: null } });

/** Holds the choices of an export. The returned `items` are `sourceItems` with them applied. */
export function useExportForm(sourceItems) {
  const defaultPart = usePreferences((state) => state.globalTranspose);
  const storedPaperSize = usePreferences((state) => state.paperSize);
  const changePreferences = usePreferences((state) => state.change);
  const [format, setFormat] = useState('pdf');
  const [part, setPart] = useState(defaultPart);
  const [isLoopOnly, setLoopOnly] = useState(true);
  const paperSize = useMemo(() => storedPaperSize ?? localPaperSize(), [storedPaperSize]);
  const items = useMemo(
    () => (isLoopOnly ? sourceItems : sourceItems.map(removeLoop)),
    [sourceItems, isLoopOnly]
  );

  return {
    items,
    loop: sourceItems[0]?.settings.loop,
    format,
    part,
    paperSize,
    isLoopOnly,
    setFormat,
    setPart,
    setPaperSize: (size) => changePreferences({ paperSize: size }),
    setLoopOnly,
  };
}
