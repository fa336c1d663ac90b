// React Native Web throws and catches as it loads. With DevTools attached, an error whose stack reaches the bundle's top
// level makes Chromium parse the whole bundle again, so the app starts once that level has returned.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split it off into a second download
queueMicrotask(() => require('expo-router/entry'));

export {};
