import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '成员',
  roles: {
    admin: '管理员',
    worker: '工人',
  },
  search: '搜索姓名、班组或电话',
  filters: {
    all: '全部',
    admins: '管理员',
    noCertificate: '无培训证',
    noPhone: '无手机',
    former: '已离开',
  },
  status: {
    removed: '已移出',
    left: '已退出',
  },
  invite: '邀请',
  phone: '手机号码',
  job: '工种',
  notSet: '未填写',
  noConsent: '未同意',
  joinedAt: '加入日期',
  removedAt: '结束日期',
  removedNotice: '已移出工地，记录仍保留。',
  leftNotice: '已退出工地，可凭邀请码再次加入。',
  membershipEnded: '您已不再是{{site}}的成员',
  missingTitle: '没有资料',
  missingMessage: '此人已注销账号，安全记录仍保留。',
  manage: '管理',
  editTitle: '编辑成员',
  editHint: '已有记录仍使用原来的姓名。',
  add: {
    title: '按姓名添加',
    subtitle: '适用于没有可用手机的工人',
    nameTaken: '已有同名成员，请确认不是同一人。',
    consentGiven: '已书面同意',
    consentHint: '请向工人出示以下条款。未同意则不保存健康回答。',
    submit: '添加成员',
    done: '已添加{{name}}',
  },
  addPhone: {
    title: '添加手机号码',
    hint: '工人用此号码登录即可保留原有记录，无需邀请码。',
    warning: '请与工人核对号码。持有该号码的人可以查看此成员的记录，且添加后无法更改。',
    done: '已添加手机号码',
  },
  actions: {
    promote: {
      label: '设为管理员',
      message: '此人将可查看所有工人的健康回答和记录，并管理成员。',
      done: '已设为管理员',
    },
    demote: {
      label: '设为工人',
      message: '此人将只能查看自己的记录。未使用的管理员邀请码将作废。',
      done: '已设为工人',
    },
    recordConsent: {
      label: '登记书面同意',
      message: '请确认该工人已书面同意以下条款。',
      done: '已登记同意',
    },
    withdrawConsent: {
      label: '登记撤回同意',
      message: '此后不再保存该工人的健康回答。以前的记录会保留。',
      done: '已登记撤回',
    },
    signOut: {
      label: '退出丢失的手机',
      message: '此人的所有手机都将退出登录。持有SIM卡者仍可重新登录，请同时挂失。',
      done: '已退出登录',
    },
    reinstate: {
      label: '恢复成员',
      message: '此人将以原来的角色重新访问该工地。',
      done: '已恢复成员',
    },
    remove: {
      label: '移出工地',
      message: '访问权限立即终止，记录会保留。只有管理员可以恢复。',
      done: '已移出成员',
    },
  },
  errors: {
    last_administrator: '工地至少需要一名管理员，请先将其他人设为管理员。',
    member_removed: '此人已不在该工地。',
    member_not_reinstatable: '此人是自行退出的，请发送邀请码。',
    member_has_no_phone: '管理员需要有手机才能登录。',
    member_has_phone: '该工人已有手机号码，请其在自己的手机上操作。',
    phone_in_use: '该号码的用户已加入过工地。请核对号码，或向其发送邀请码。',
  },
};
