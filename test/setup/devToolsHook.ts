// React reports each commit to this hook if it exists when the renderer loads. See recordRenders.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 1,
  onCommitFiberRoot: undefined,
};
