/** The screen that a slip's link opens. Native builds and the server both name it to the phone's system. */
export const SLIP_PATH = '/welcome';
