const TAB_ID_KEY = 'tabId';

/** Separates the storage of tabs, and survives a reload. */
export const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? crypto.randomUUID();
sessionStorage.setItem(TAB_ID_KEY, tabId);
