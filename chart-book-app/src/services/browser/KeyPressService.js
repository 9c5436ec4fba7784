const usesKeys = ({ target }) => target.matches?.('input, textarea, [role="slider"]');

export function createKeyPressService() {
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
          isOnControl: event.target.tabIndex >= 0,
        };
        // With Alt, the arrows are the browser's Back and Forward.
        const isNavigating = event.altKey && event.key.startsWith('Arrow');
        if (!isNavigating && listener(press)) event.preventDefault();
      }
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
  };
}
