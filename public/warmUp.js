// A page's first use of sorted text loads its tables. The first screen needs them, so they are loaded here, while the
// page would otherwise only wait for the app's scripts.
'a'.localeCompare('b');
