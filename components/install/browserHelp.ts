import { isOnIos, type Browser } from '@/domain/common/browser';

export function installSteps(browser: Browser): string {
  if (isOnIos(browser)) return 'Tap Share, then “Add to Home Screen”.';
  return browser.name === 'Samsung Internet'
    ? 'In the browser’s menu, tap “Add to”, then “Home screen”.'
    : 'In the browser’s menu, tap “Add to Home screen” or “Install”.';
}

/** Where this browser keeps the setting that lets a site read the position. */
export function locationSteps(browser: Browser, installed: boolean): string {
  const { system, name } = browser;
  if (isOnIos(browser)) {
    const inSettings = 'In Settings, open Privacy & Security › Location Services ›';
    if (installed) return `${inSettings} Safari Websites, and choose While Using the App.`;
    return name === 'Safari'
      ? `In Safari’s page menu, open Website Settings › Location and choose Allow. ${inSettings} Safari Websites, and choose While Using the App.`
      : `${inSettings} ${name}, and choose While Using the App.`;
  }
  if (system === 'computer') {
    return name === 'Safari'
      ? 'In Safari’s Settings, open Websites › Location and allow this site.'
      : `In ${name}, click the icon to the left of the address and allow Location for this site.`;
  }
  const list = name === 'Chrome' || name === 'Firefox' ? 'Site settings' : 'Site permissions';
  return `In ${name}’s menu, open Settings › ${list} › Location and allow this site. The phone’s own Location must be on, and allowed for ${name}.`;
}
