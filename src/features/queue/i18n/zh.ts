import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  subtitle: '保存在本机的记录',
  unknownWrite: '记录',
  waiting: '等待发送',
  uploadProgress: '文件 {{uploadedCount}}/{{fileCount}}',
  disconnected: '无法连接服务器，恢复后会自动发送。',
  sendNow: '立即发送',
  correct: '修改后重发',
  correctHelp: '您输入的内容已保留，可修改或删除。',
  resend: '重新发送',
  resendHelp: '请重新发送，或告知管理员后删除。',
  dismissTitle: '删除这条记录？',
  dismissMessage: '记录及其照片将从本机删除。',
  emptyTitle: '全部已发送',
  emptyMessage: '无信号时创建的记录会在这里等待。',
};
