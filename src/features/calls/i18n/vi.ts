import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  callEmergency: 'Gọi 119',
  callAdministrator: 'Gọi quản lý',
  callPerson: 'Gọi {{name}}',
  call: 'Gọi',
  callFailed: 'Không gọi được. Hãy tự bấm số {{number}}.',
  noAdministrators: 'Máy chưa có số của quản lý. Hãy báo trực tiếp hoặc gọi 119.',
};
