const realNow = Date.now;
let shift = 0;
Date.now = () => realNow() + shift;

/** Sets the phone's clock, which runs on from there. */
export function setPhoneTime(time: string | number) {
  shift = new Date(time).getTime() - realNow();
}

afterEach(() => {
  shift = 0;
});
