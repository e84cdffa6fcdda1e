// Stands in for `import.meta.url` in a CommonJS bundle. Left out of any bundle that does not use it.
/* global __filename */
export const moduleUrl = /* @__PURE__ */ (() => require('node:url').pathToFileURL(__filename).href)();
