const FIX_INTERVAL_MS = 2000;

/**
 * Wraps the real location adapter. While the switch is on, every fix is at `simulatedPosition`;
 * permissions and the background task stay real.
 */
export function createPositionSwitch(location, simulatedPosition) {
  let isSimulated = false;

  function createSimulatedFix() {
    return { ...simulatedPosition, accuracyM: 10, floorLevel: null, timestampMs: Date.now() };
  }

  function selectFix(realFix) {
    return isSimulated ? createSimulatedFix() : realFix;
  }

  return {
    location: {
      ...location,
      async watchPosition(onFix, onError) {
        const stopWatching = await location.watchPosition((fix) => onFix(selectFix(fix)), onError);
        // Indoors and in an emulator there may be no real fix to replace.
        const timer = setInterval(
          () => isSimulated && onFix(createSimulatedFix()),
          FIX_INTERVAL_MS,
        );
        return () => {
          clearInterval(timer);
          stopWatching();
        };
      },
    },
    selectFix,
    setSimulated(nextIsSimulated) {
      isSimulated = nextIsSimulated;
    },
  };
}
