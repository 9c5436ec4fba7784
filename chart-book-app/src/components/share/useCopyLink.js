import { LIMITS } from '../../music/limits.js';
import { useServices, useStores } from '../../stores/hooks.js';

/** Returns a function that copies a link to the clipboard and shows the outcome as a notice. */
export function useCopyLink() {
  const { clipboard } = useServices();
  const { notices } = useStores();

  return async function copyLink(link) {
    const { show, showFailure } = notices.getState();
    // No recipient could import a link over the import limit.
    if (link.length > LIMITS.importBytes) return showFailure('share.copyFailed');
    try {
      await clipboard.copy(link);
      show('share.linkCopied');
    } catch {
      showFailure('share.copyFailed');
    }
  };
}
