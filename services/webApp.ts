import type { WebApp } from './webApp.types';

/** Null in the native app. */
export const webApp: WebApp | null = null;
