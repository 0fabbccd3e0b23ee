/** An installed app already holds all of its code. */
export const keepShellOffline = (): void => {};
