export function createFakeHapticsAdapter() {
  const playedFeedback = [];

  return {
    playFeedback(kind) {
      playedFeedback.push(kind);
    },

    getPlayedFeedback: () => [...playedFeedback],
  };
}
