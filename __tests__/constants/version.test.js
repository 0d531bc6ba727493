import appConfig from '../../app.json';
import packageConfig from '../../package.json';

test('has the version of package.json in app.json, which Settings shows', () => {
  expect(appConfig.version).toBe(packageConfig.version);
});
