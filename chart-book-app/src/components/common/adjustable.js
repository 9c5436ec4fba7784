const DIRECTIONS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that make a View a slider to screen readers and keyboards. `onNudge` gets 1 or -1. */
export function adjustable({ label, value, valueText, range, onNudge }) {
  function handleAction(event) {
    const direction = DIRECTIONS[event.nativeEvent.actionName ?? event.nativeEvent.key];
    if (!direction) return;
    event.preventDefault();
    onNudge(direction);
  }

  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': Math.round(range.min),
    'aria-valuemax': Math.round(range.max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: handleAction,
    onKeyDown: handleAction,
  };
}
