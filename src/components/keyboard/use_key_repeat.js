import {useEffect, useRef} from 'react';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 40;

/**
 * Returns `Pressable` props that repeat `runAction` while the button is held.
 * Each run waits for the previous one, so none is left queued on release.
 * `runAction` resolves false to end the repetition.
 */
export function useKeyRepeat(runAction) {
  const repeatTokenRef = useRef(null);

  function stopRepeating() {
    repeatTokenRef.current = null;
  }

  async function startRepeating() {
    const repeatToken = {};
    repeatTokenRef.current = repeatToken;
    while (repeatTokenRef.current === repeatToken && (await runAction())) {
      await new Promise(resolve => setTimeout(resolve, REPEAT_INTERVAL_MS));
    }
  }

  useEffect(() => stopRepeating, []);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onLongPress: startRepeating,
    onPressOut: stopRepeating,
  };
}
