import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { listSourceNodePaths } from './sourceNodes';

const ICON_PROPERTY_NAMES = ['icon', 'activeIcon'];

/** Whether the value reaches an icon property or an Icon's name, through any conditional. */
function isIconName({ key, parent, parentPath }) {
  if (
    parentPath.isJSXExpressionContainer() ||
    (parentPath.isConditionalExpression() && key !== 'test')
  ) {
    return isIconName(parentPath);
  }
  if (parentPath.isJSXAttribute()) {
    const isIconElement = parentPath.parent.name.name === 'Icon';
    return parent.name.name === (isIconElement ? 'name' : 'icon');
  }
  return (
    parentPath.isObjectProperty() &&
    ICON_PROPERTY_NAMES.includes(parent.key.name)
  );
}

const iconNames = listSourceNodePaths('StringLiteral')
  .filter(isIconName)
  .map(({ node }) => node.value);

test.each([
  ['an icon prop', 'flag-plus-outline'],
  ['the name of an Icon', 'magnify'],
  ['an object property', 'robot-industrial'],
  ['a conditional', 'fingerprint'],
])('finds an icon name in %s', (syntax, iconName) => {
  expect(iconNames).toContain(iconName);
});

test('uses only icon names that the font has', () => {
  expect(iconNames.filter(name => !(name in GLYPH_MAP))).toEqual([]);
});
