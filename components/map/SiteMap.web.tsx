export { DrawnMap as SiteMap } from './DrawnMap';
