import { XMLParser } from 'fast-xml-parser';
import { readText } from './projectFiles';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

function toElement({ ':@': attributes = {}, ...node }) {
  const [[tagName, childNodes]] = Object.entries(node);
  return {
    tagName,
    attributes,
    text: childNodes.map(child => child['#text'] ?? '').join(''),
    children: childNodes.filter(child => !('#text' in child)).map(toElement),
  };
}

/** Returns the root as { tagName, attributes, text, children }. Throws on malformed XML. */
export function readXml(filePath) {
  const shouldValidate = true;
  return toElement(parser.parse(readText(filePath), shouldValidate)[0]);
}

export function listElements(element) {
  return [element, ...element.children.flatMap(listElements)];
}

export function findElements(root, tagName) {
  return listElements(root).filter(element => element.tagName === tagName);
}

function toPlistValue({ tagName, text, children }) {
  switch (tagName) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.tagName === 'key'
            ? [[child.text, toPlistValue(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(toPlistValue);
    case 'true':
    case 'false':
      return tagName === 'true';
    default:
      return text;
  }
}

export function readPlist(filePath) {
  return toPlistValue(readXml(filePath).children[0]);
}
