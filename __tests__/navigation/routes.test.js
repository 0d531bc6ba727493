import { ROUTES } from '../../src/constants/routes';
import * as screenGroups from '../../src/navigation/screenGroups';
import { listSourceNodePaths } from '../constants/sourceNodes';
import { listMatches } from '../native/support/projectFiles';

test('refers to exactly the keys that ROUTES defines', () => {
  const referencedKeys = listSourceNodePaths('MemberExpression')
    .filter(({ node }) => node.object.name === 'ROUTES')
    .map(({ node }) => node.property.name);

  expect(new Set(referencedKeys)).toEqual(new Set(Object.keys(ROUTES)));
});

test('gives each route its own name', () => {
  const routeNames = Object.values(ROUTES);

  expect([...new Set(routeNames)]).toEqual(routeNames);
});

test('registers each route once, in the stack or as a tab', () => {
  const stackRouteNames = Object.values(screenGroups).flatMap(Object.keys);
  const tabRouteNames = listMatches(
    'src/navigation/MainTabs.jsx',
    /name: ROUTES\.(\w+)/g,
  ).map(key => ROUTES[key]);

  expect([...stackRouteNames, ...tabRouteNames].sort()).toEqual(
    Object.values(ROUTES).sort(),
  );
});
