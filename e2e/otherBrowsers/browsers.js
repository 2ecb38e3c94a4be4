// Debian's WebKit and Firefox, over WebDriver. Playwright drives only its own builds of them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { startRelay } from '../../api/test/support/relay.js';

const miniBrowser = () => /^.*\/MiniBrowser$/m.exec(execFileSync('dpkg', ['--listfiles', 'libwebkit2gtk-4.1-0'], { encoding: 'utf8' }))[0];

const FIREFOX_PREFERENCES = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.region.update.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
  'toolkit.telemetry.enabled': false,
  // Says yes when a page asks for persistent storage.
  'permissions.default.persistent-storage': 1,
};

export const BROWSERS = {
  WebKit: {
    driver: 'WebKitWebDriver',
    capabilities: () => ({ 'webkitgtk:browserOptions': { binary: miniBrowser(), args: ['--automation'] } }),
  },
  Firefox: {
    driver: process.env.GECKODRIVER ?? 'geckodriver',
    capabilities: (deadEnd) => ({
      'moz:firefoxOptions': { binary: '/usr/bin/firefox-esr', args: ['--headless'], prefs: FIREFOX_PREFERENCES },
      // Whatever Firefox still asks of its maker ends here. Loopback addresses skip a proxy.
      proxy: { proxyType: 'manual', httpProxy: deadEnd, sslProxy: deadEnd },
    }),
  },
};

/** Resolves a WebDriver session with an empty profile, which ends with the test `t`. */
export async function startBrowser(t, { driver, capabilities }) {
  const home = mkdtempSync(join(tmpdir(), 'teamcase-browser-'));
  const deadEnd = await startRelay();
  deadEnd.cut();
  const { PATH, DISPLAY, XAUTHORITY } = process.env;
  const env = { PATH, DISPLAY, XAUTHORITY, HOME: home, TMPDIR: home, LANG: 'C.UTF-8', TZ: 'UTC', WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
  const service = new DriverService.Builder(driver).setLoopback(true).setEnvironment(env).build();
  let browser = null;
  t.after(async () => {
    await Promise.allSettled([browser?.quit()]);
    await Promise.all([service.kill(), deadEnd.close()]);
    rmSync(home, { recursive: true, force: true, maxRetries: 10 });
  });

  const executor = new Executor(new HttpClient(await service.start()));
  browser = WebDriver.createSession(executor, new Capabilities(capabilities(`127.0.0.1:${deadEnd.port}`)));
  await browser.manage().window().setRect({ width: 500, height: 900 });
  return browser;
}
