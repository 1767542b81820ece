import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '邀请码',
  roles: {
    worker: '工人用',
    admin: '管理员用',
  },
  workerTerms: '7天有效，不限人数',
  adminTerms: '24小时有效，限1人',
  create: '新建邀请码',
  createTitle: '邀请谁？',
  singleUse: '限用一次',
  useCount: '{{useCount}}人已加入',
  validUntil: '有效期至 {{time}}',
  share: '分享',
  shareText: '请在 {{time}} 前通过 Musahi 应用加入{{site}}。\n邀请码：{{code}}',
  revoke: '作废',
  revokeTitle: '作废 {{code}} 吗？',
  revokeMessage: '其他人将无法再用它加入，已加入的人不受影响。',
  emptyTitle: '没有有效的邀请码',
  emptyMessage: '新建邀请码并分享，对方登录后输入即可加入。',
  noCrews: '请先添加班组，工人加入时即可选择。',
  bannerTitle: '邀请工人',
  bannerMessage: '一个邀请码即可让所有人加入。',
  join: {
    title: '加入工地',
    settings: '设置',
    heading: '输入邀请码',
    code: '邀请码',
    incomplete: '请输入完整的6位字母和数字',
    submit: '加入',
    joined: '已加入{{site}}',
    helpTitle: '没有邀请码？',
    helpMessage: '请向工地管理员索取6位邀请码。',
  },
  errors: {
    unknown_invite: '邀请码不存在，请逐位核对。',
    invite_expired: '邀请码已失效，请向管理员索取新的邀请码。',
    join_refused: '您已被移出该工地，请联系管理员恢复。',
  },
};
