const usesKeys = ({ target }) => target.matches?.('input, textarea, [role="slider"]');

export function createKeyPressService() {
  // A click leaves the focus on its control. Only a control reached by keyboard keeps its keys.
  let clickedElement = null;
  window.addEventListener('pointerdown', (event) => (clickedElement = event.target), true);
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Tab') clickedElement = null;
  });

  return {
    /**
     * Reports hardware keys pressed outside text fields, sliders and dialogs. `listener` gets
     * `{key, command, shift, isRepeat, isOnControl}` and returns true for a key that it took.
     */
    subscribe(listener) {
      function handleKeyDown(event) {
        if (usesKeys(event) || document.querySelector('[aria-modal="true"]')) return;
        const press = {
          key: event.key,
          command: event.ctrlKey || event.metaKey,
          shift: event.shiftKey,
          isRepeat: event.repeat,
          isOnControl: event.target.tabIndex >= 0 && !event.target.contains(clickedElement),
        };
        // With Alt, the arrows are the browser's Back and Forward.
        const isNavigating = event.altKey && event.key.startsWith('Arrow');
        if (isNavigating || !listener(press)) return;
        event.preventDefault();
        event.stopPropagation();
      }
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
  };
}
