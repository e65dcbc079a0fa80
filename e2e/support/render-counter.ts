/** Counts the function and class components that each React commit renders. */
export async function installRenderCounter(page) {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    window.renderedCounts = [];

    function countRendered(fiber) {
      const isComponent = typeof fiber.type === 'function';
      let count = isComponent && fiber.flags & PERFORMED_WORK_FLAG ? 1 : 0;
      // React reuses the children of a subtree that it skipped.
      if (fiber.child === fiber.alternate?.child) return count;
      for (let child = fiber.child; child; child = child.sibling) count += countRendered(child);
      return count;
    }

    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberUnmount() {},
      onCommitFiberRoot: (_id, root) => window.renderedCounts.push(countRendered(root.current)),
    };
  });
}

/** Returns the largest number of components that one commit rendered during `action`. */
export async function countRenderedComponents(page, action) {
  await page.evaluate(() => (window.renderedCounts = []));
  await action();
  return page.evaluate(() => Math.max(0, ...window.renderedCounts));
}
