const isTyping = ({ target }) => target.matches?.('input, textarea');

export function createKeyPressService() {
  return {
    /**
     * Reports hardware keys pressed outside text fields and dialogs. `listener` gets
     * `{key, command, shift}` and returns true for a key that it took.
     */
    subscribe(listener) {
      function handleKeyDown(event) {
        if (isTyping(event) || document.querySelector('[aria-modal="true"]')) return;
        const press = {
          key: event.key,
          command: event.ctrlKey || event.metaKey,
          shift: event.shiftKey,
        };
        if (listener(press)) event.preventDefault();
      }
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
  };
}
