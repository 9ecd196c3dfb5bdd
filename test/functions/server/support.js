/** The Firebase CLI reads `__endpoint` to learn each function's trigger. */
export function listCallableNames({ functions }) {
  return Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
}
