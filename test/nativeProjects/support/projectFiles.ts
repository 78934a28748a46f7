import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

/** An element's attributes, without their namespace prefix, and its child elements by tag. */
export interface XmlElement {
  attributes: Record<string, string>;
  children: Record<string, XmlElement[] | undefined>;
}

interface LinkedLibrary {
  name: string;
  platforms: { android: { sourceDir: string }; ios: { podspecPath: string } };
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function convertNode(node: unknown): XmlElement {
  const { attributes = {}, ...childNodes } = Object(typeof node === 'object' ? node : {});
  const children = Object.entries(childNodes)
    .filter((entry): entry is [string, unknown[]] => Array.isArray(entry[1]))
    .map(([tag, nodes]) => [tag, nodes.map(convertNode)]);
  return { attributes, children: Object.fromEntries(children) };
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the root element. Throws if the file is not well-formed XML. */
export function readXml(path: string): XmlElement {
  const document = convertNode(xmlParser.parse(readText(path), true));
  return Object.values(document.children)[0]![0];
}

export function getChildren(element: XmlElement, tag: string): XmlElement[] {
  return element.children[tag] ?? [];
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(extension))
    .map(path => `${directory}/${path}`);
}

/** The libraries that autolinking adds to the native projects. */
export function readLinkedLibraries(): LinkedLibrary[] {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    encoding: 'utf8',
  });
  return Object.values(JSON.parse(output).dependencies);
}
