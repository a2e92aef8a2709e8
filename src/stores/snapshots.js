// Stores a set of MST nodes, `{nodeName: node}`. Each property of a node's
// snapshot (a setting, or a record of a map) has the key `<nodeName>/<property>`.
import {reaction} from 'mobx';
import {applySnapshot, getSnapshot, getType} from 'mobx-state-tree';

function splitKey(key) {
  const [nodeName] = key.split('/', 1);
  return [nodeName, key.slice(nodeName.length + 1)];
}

function isValidProperty(node, property, value) {
  const hasMatchingId = (value.id ?? property) === property;
  return hasMatchingId && getType(node).is({[property]: value});
}

/** Loads the nodes, and returns `{isEmpty, unreadableCount}`. */
export async function loadSnapshots(storage, nodes) {
  const snapshots = new Map(Object.keys(nodes).map(name => [name, {}]));
  const {entries, unreadableCount} = await storage.readEntries((key, value) => {
    const [nodeName, property] = splitKey(key);
    return (
      snapshots.has(nodeName) &&
      isValidProperty(nodes[nodeName], property, value)
    );
  });
  for (const [key, value] of entries) {
    const [nodeName, property] = splitKey(key);
    snapshots.get(nodeName)[property] = value;
  }
  snapshots.forEach((snapshot, name) => applySnapshot(nodes[name], snapshot));
  return {isEmpty: entries.length + unreadableCount === 0, unreadableCount};
}

/** Stages each later change and then calls `onStaged`. Returns disposers. */
export function observeSnapshots(storage, nodes, onStaged) {
  return Object.entries(nodes).map(([nodeName, node]) => {
    let previousSnapshot = getSnapshot(node);
    function stageChanges(snapshot) {
      for (const property of Object.keys({...previousSnapshot, ...snapshot})) {
        // MST reuses the snapshot object of an unchanged record.
        if (snapshot[property] !== previousSnapshot[property]) {
          storage.stageValue(
            `${nodeName}/${property}`,
            snapshot[property] ?? null,
          );
        }
      }
      previousSnapshot = snapshot;
      onStaged();
    }
    // `onSnapshot` would miss changes made by the action that subscribes.
    return reaction(() => getSnapshot(node), stageChanges, {
      fireImmediately: true,
    });
  });
}
