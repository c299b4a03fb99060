/**
 * Orders nodes so that each follows those that it depends on. What is left
 * `stuck` is in a cycle, or depends on one.
 */
export function dependencyOrder<Node>(
  nodes: Node[],
  dependenciesOf: (node: Node) => Node[],
) {
  const waitingFor = new Map<Node, number>();
  const dependents = new Map(nodes.map(node => [node, [] as Node[]]));
  for (const node of nodes) {
    const dependencies = dependenciesOf(node).filter(each =>
      dependents.has(each),
    );
    waitingFor.set(node, dependencies.length);
    dependencies.forEach(each => dependents.get(each)?.push(node));
  }

  const ordered: Node[] = [];
  const ready = nodes.filter(node => waitingFor.get(node) === 0);
  for (let node = ready.pop(); node !== undefined; node = ready.pop()) {
    ordered.push(node);
    for (const dependent of dependents.get(node) ?? []) {
      const remaining = (waitingFor.get(dependent) ?? 0) - 1;
      waitingFor.set(dependent, remaining);
      if (remaining === 0) {
        ready.push(dependent);
      }
    }
  }
  const stuck = nodes.filter(node => waitingFor.get(node) !== 0);
  return {ordered, stuck, dependents};
}
