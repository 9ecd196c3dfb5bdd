/**
 * Returns a handler that imports its module on first use. An instance serves one function but
 * loads every definition, so a static import lengthens the cold start of all the others.
 */
export function createLazyHandler(importModule, exportName) {
  return async (...handlerArguments) => (await importModule())[exportName](...handlerArguments);
}
