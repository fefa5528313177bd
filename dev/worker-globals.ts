// Expo rewrites `import.meta` to this global, which it defines only on the main thread.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

// SQLite warns about a file system that the preview does not use, and about each error that it also throws.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
