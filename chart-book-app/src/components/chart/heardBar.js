/** From the player's state, the bar being heard if it is `ownerId` who is playing. */
export const heardBar = (player, ownerId) =>
  ownerId && player.ownerId === ownerId ? player.bar : null;
