export interface History<Value> {
  past: Value[];
  present: Value;
  future: Value[];
}

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

export function pushHistory<Value>(history: History<Value>, present: Value): History<Value> {
  return { past: [...history.past, history.present], present, future: [] };
}

export function undoHistory<Value>(history: History<Value>): History<Value> {
  const previous = history.past.at(-1);
  if (previous === undefined) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present: previous, future };
}

export function redoHistory<Value>(history: History<Value>): History<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
