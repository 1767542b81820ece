import type { ListEntry, ListItem } from '../tables.js';

export type ItemNames = [ko: string, en: string, zh: string, vi: string];

function createItem([name, en, zh, vi]: ItemNames): ListItem {
  return { name, translations: { en, zh, vi } };
}

export function createEntry(names: ItemNames, children: ItemNames[]): ListEntry {
  return { ...createItem(names), children: children.map(createItem) };
}
