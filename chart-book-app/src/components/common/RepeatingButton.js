import { useEffect, useEffectEvent, useState } from 'react';
import IconButton from './IconButton.js';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

/** An IconButton that calls `onPress` repeatedly while it is held, until it becomes `disabled`. */
export default function RepeatingButton({ onPress, disabled, ...rest }) {
  const [isHeld, setHeld] = useState(false);
  const handleRepeat = useEffectEvent(() => (disabled ? setHeld(false) : onPress()));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function handleLongPress() {
    onPress();
    setHeld(true);
  }

  return (
    <IconButton
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onPress}
      onLongPress={handleLongPress}
      onPressOut={() => setHeld(false)}
      {...rest}
    />
  );
}
