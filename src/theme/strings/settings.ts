export const en = {
  settings: {
    display: 'Display',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    fontSize: 'Font size',
    smaller: 'Smaller text',
    larger: 'Larger text',
    readingLanguage: 'Reading language',
    readingLanguages: { zh: '中文', en: 'English', both: 'Both' },
    interfaceLanguage: 'Interface language',
    interfaceLanguages: { system: 'System', zh: '中文', en: 'English' },
    content: 'Content',
    sources: 'Sources',
    prevails: 'The English translation is for reference only. The Chinese text prevails.',
    storage: 'Storage used',
    packSize: 'Law texts',
    userSize: 'Your notes and settings',
    unreadable: 'Cannot be read',
    safekeeping: {
      'device-backup':
        'Your notes are on this device, and in its backup if that is on. Deleting the app deletes them.',
      'browser-persistent':
        'Your notes are in this browser, and in any device backup that covers it. Clearing this site’s data deletes them.',
      'browser-evictable':
        'Your notes are in this browser, and in any device backup that covers it. Clearing this site’s data deletes them, as may a lack of space: sync them or export a backup.',
    },
    privacy: 'No account and no tracking. Notes leave this device only by your own sync or backup.',
  },
};

export const zh: typeof en = {
  settings: {
    display: '显示',
    theme: '主题',
    themes: { system: '跟随系统', light: '浅色', dark: '深色' },
    fontSize: '字号',
    smaller: '缩小字号',
    larger: '放大字号',
    readingLanguage: '阅读语言',
    readingLanguages: { zh: '中文', en: '英文', both: '对照' },
    interfaceLanguage: '界面语言',
    interfaceLanguages: { system: '跟随系统', zh: '中文', en: 'English' },
    content: '内容',
    sources: '资料来源',
    prevails: '英译本仅供参考，以中文文本为准。',
    storage: '存储占用',
    packSize: '法律文本',
    userSize: '您的笔记和设置',
    unreadable: '无法读取',
    safekeeping: {
      'device-backup':
        '笔记保存在本设备上。如已开启设备备份，备份会包含笔记。删除应用会同时删除笔记。',
      'browser-persistent':
        '笔记保存在本浏览器中，涵盖浏览器的设备备份也包含笔记。清除本站数据会删除笔记。',
      'browser-evictable':
        '笔记保存在本浏览器中，涵盖浏览器的设备备份也包含笔记。清除本站数据或空间不足都可能使笔记丢失，请开启同步或导出备份。',
    },
    privacy: '无需账号，没有跟踪。笔记只会通过您自己的同步或备份离开本机。',
  },
};
