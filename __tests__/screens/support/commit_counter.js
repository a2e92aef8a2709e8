// Counts React's commits through the DevTools hook. Import it before the renderer.
export const commitCounter = {count: 0};

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: () => commitCounter.count++,
};
