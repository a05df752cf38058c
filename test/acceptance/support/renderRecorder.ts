/** The fiber flag from which React DevTools concludes that a component rendered. */
const PERFORMED_WORK_FLAG = 1;

function collectRenderedNames(fiber, names: string[]) {
  const isUpdate = fiber.alternate !== null && (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  if (isUpdate && typeof fiber.type === 'function') {
    names.push(fiber.type.name);
    return;
  }
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenderedNames(child, names);
}

/** Returns the name of the topmost component of each subtree that re-renders during `runActions`. */
export function recordRenders(runActions: () => void) {
  const hook = globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__;
  const names: string[] = [];
  hook.onCommitFiberRoot = (_rendererId, root) => collectRenderedNames(root.current, names);
  runActions();
  hook.onCommitFiberRoot = undefined;
  return names;
}
