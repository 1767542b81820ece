import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '证书与执照',
  certificate: '基础安全健康教育证书',
  certificateHelp: '完成基础安全健康教育后领取的证件。',
  certificateReminder: '请上传培训证',
  license: '工程机械操作执照',
  licenseHelp: '仅工程机械操作员需要登记。',
  document: '照片或 PDF',
  documentRequired: '请添加照片或 PDF',
  licenseNo: '执照号码',
  licenseExpiry: '到期日',
  expiryRequired: '请选择日期',
  expiryOutOfRange: '请选择 2000 至 2199 年之间的日期',
  privacy: '仅您本人和工地管理员可见。',
  validThrough: '有效期至 {{date}}',
  add: '添加{{name}}',
  edit: '编辑{{name}}',
  onFile: '已登记',
  notAdded: '未登记',
  notices: {
    missing: '未登记操作执照',
    expired: '执照已于 {{date}} 过期',
    expiresSoon: '执照即将到期 · {{date}}',
  },
  deleteTitle: '删除此证件？',
  deleteMessage: '删除后管理员将无法再查看。',
  deleted: '已删除',
};
