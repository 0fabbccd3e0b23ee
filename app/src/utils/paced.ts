/**
 * Runs `work` at once when asked, but never twice at a time or within `gapMs`
 * of the last run. Whatever is asked meanwhile is served by one more run.
 */
export function paced(work: () => Promise<unknown>, gapMs: number): () => void {
  let running = false;
  let wanted = false;
  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      const gap = new Promise(resolve => setTimeout(resolve, gapMs));
      await Promise.allSettled([work(), gap]);
    }
    running = false;
  }
  return () => {
    wanted = true;
    if (!running) void run();
  };
}
