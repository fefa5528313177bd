// Expo rewrites `import.meta` to this global, which it defines only on the main thread.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
