import { join } from 'node:path';
import { bundleServer } from '../../scripts/bundleServer';
import { BUNDLE_DIR } from './bundleDir';

/** Runs once, before all tests. A bundle starts much sooner than the sources, and its threads need no loader. */
export default () => bundleServer(BUNDLE_DIR, join(__dirname, 'serverMain.ts'));
