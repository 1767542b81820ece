import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '设置',
  profile: '个人资料',
  account: '账号',
  language: '语言 (Language)',
  unsentLost: '{{unsentCount}}条未发送的记录将无法送达工地。',
  signOut: {
    label: '退出登录',
    title: '退出登录吗？',
    message: '再次登录需要网络和短信验证。',
    unsent: '有{{unsentCount}}条记录未发送，将保留在本机，直到您再次登录。',
  },
  otherPhones: {
    label: '退出其他手机',
    message: '手机丢失或更换时使用。本机保持登录。',
    done: '已退出其他手机',
  },
  deletion: {
    label: '注销账号',
    title: '注销账号吗？',
    message: '您的手机号、个人资料和证书将从所有工地删除，且无法恢复。',
    retained: '考勤、签名等安全记录会以当时的姓名保留。',
    confirm: '永久注销',
    done: '账号已注销',
  },
  sites: {
    title: '我的工地',
    summary: '切换、加入或退出',
    current: '当前',
    join: '加入其他工地',
    leave: '退出{{site}}',
    leaveTitle: '退出该工地吗？',
    leaveMessage: '您的记录会留在工地。再次加入需要邀请码。',
    leaveConfirm: '退出',
  },
};
