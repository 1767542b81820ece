import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  photos: '照片',
  photoNumber: '照片 {{number}}',
  removeFile: '删除{{name}}',
  addPhoto: '添加照片',
  addDocument: '添加照片或 PDF',
  replaceDocument: '更换文件',
  documentHint: '10 MB 以内的照片或 PDF',
  remaining: '还可添加 {{remainingCount}} 张。',
  photoLimit: '最多可添加 {{maxCount}} 张照片。',
  photoRequired: '请至少添加一张照片',
  pickFailed: '无法添加文件。请换一个文件或清理存储空间。',
  copying: '正在添加原有照片…',
  copyIncomplete: '部分原有照片无法加载。',
  cameraDenied: '相机权限已关闭。',
  turnOn: '开启',
  sources: {
    camera: {
      title: '拍照',
      subtitle: '打开相机',
    },
    gallery: {
      title: '从相册选择',
      subtitle: '手机中的照片',
    },
    pdf: {
      title: '选择 PDF',
      subtitle: '手机中的文件',
    },
  },
  states: {
    pending: '传输中',
    unavailable: '未加载',
    missing: '文件丢失',
    pdf: 'PDF',
  },
  previous: '上一张',
  next: '下一张',
  errors: {
    file_too_large: '文件超过 10 MB，请选择较小的文件。',
    image_too_large: '照片分辨率过高，请选择较小的照片。',
    unsupported_file_type: '不支持此文件类型，请选择照片或 PDF。',
    file_empty: '文件为空，请另选一个。',
    file_damaged: '文件已损坏或不完整，请另选一个。',
    file_not_found: '照片或文件未到达服务器，请重新添加。',
    file_pending: '照片尚未送达。',
    link_expired: '链接已过期，请重新打开文件。',
  },
};
