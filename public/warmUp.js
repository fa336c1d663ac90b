// A page's first use of time zones and of sorted text loads their tables. Both are needed for the first screen, so they
// are loaded here, while the page would otherwise only wait for the app's scripts.
new Intl.DateTimeFormat('en-US', { timeZoneName: 'longOffset' }).format();
'a'.localeCompare('b');
