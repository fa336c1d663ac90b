// Browsers know every time zone by themselves.
export {};
