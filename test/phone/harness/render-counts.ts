/** React's flag on a fiber whose component function ran. */
const PERFORMED_WORK = 1;

let renderCounts: Record<string, number> | undefined;

function countFiberRenders(fiber: any, counts: Record<string, number>) {
  const component = fiber.type?.render ?? fiber.type;
  if (typeof component === 'function' && fiber.flags & PERFORMED_WORK) {
    const name = component.displayName ?? component.name;
    counts[name] = (counts[name] ?? 0) + 1;
  }
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) countFiberRenders(child, counts);
}

// The renderer reports each commit to this hook if it exists when the renderer loads.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: any) {
      if (renderCounts) countFiberRenders(root.current, renderCounts);
    },
  },
});
require('react-test-renderer');
// React Native would take the hook for the real DevTools.
Reflect.deleteProperty(globalThis, '__REACT_DEVTOOLS_GLOBAL_HOOK__');

/** Returns how often each component rendered during `action`, by name. One that did not render is absent. */
export async function countRenders(action: () => Promise<unknown>): Promise<Record<string, number>> {
  const counts = {};
  renderCounts = counts;
  await action().finally(() => {
    renderCounts = undefined;
  });
  return counts;
}
