/** Gives a function that stores `changes`, tells the user if that fails, and says whether it held. */
export const createSaver = (storage, notices) => (changes) =>
  storage.change(changes).then(
    () => true,
    () => {
      notices.getState().showFailure('common.saveFailed');
      return false;
    }
  );
