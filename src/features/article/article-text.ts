import { buildTREFromConfig, type TNode } from 'react-native-render-html';

import type { Article } from '@/api/types';

const WORDS_PER_MINUTE = 200;

/** Picture credits, cells and code make no sense when spoken. */
const UNSPOKEN_TAGS = ['figcaption', 'table', 'pre'];

const parser = buildTREFromConfig({ htmlParserOptions: { decodeEntities: true } });

export function getNodeText(node: TNode): string {
  if (node.tagName === 'br') return ' ';
  return node.type === 'text' ? node.data : node.children.map(getNodeText).join('');
}

/** Returns the text of each paragraph, heading and list item in `bodyHtml`. */
export function listParagraphs(bodyHtml: string): string[] {
  return collectParagraphs(parser.buildTTree(bodyHtml)).filter(Boolean);
}

export function getReadingMinutes({ bodyHtml }: Article): number {
  const wordCount = listParagraphs(bodyHtml).join(' ').split(/\s+/).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Splits `text` at spaces into parts of at most `maximumLength` characters. */
export function splitText(text: string, maximumLength: number): string[] {
  if (text.length <= maximumLength) return [text];
  const spaceIndex = text.lastIndexOf(' ', maximumLength);
  const endIndex = spaceIndex > 0 ? spaceIndex : maximumLength;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex).trimStart(), maximumLength)];
}

function collectParagraphs(node: TNode): string[] {
  if (UNSPOKEN_TAGS.includes(node.tagName ?? '')) return [];
  const isInline = node.type === 'text' || node.type === 'phrasing';
  return isInline ? [getNodeText(node).trim()] : node.children.flatMap(collectParagraphs);
}
