// A browser may reject either request. Stage mode then fills the window instead.
const ignoreRejection = () => {};

export function createFullScreenService() {
  return {
    /** Does nothing without a recent user gesture, as after a reload, or on iPhone Safari. */
    enter() {
      if (!document.fullscreenEnabled || !navigator.userActivation?.isActive) return;
      document.documentElement.requestFullscreen().catch(ignoreRejection);
    },

    exit() {
      if (document.fullscreenElement) document.exitFullscreen().catch(ignoreRejection);
    },
  };
}
