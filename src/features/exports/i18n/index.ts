import { en } from './en';
import { ko } from './ko';
import { vi } from './vi';
import { zh } from './zh';

export const exportsTranslations = { en, ko, zh, vi };
