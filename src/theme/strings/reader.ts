export const en = {
  reader: {
    contents: 'Show in the Library',
    about: 'About this document',
    noEnglish: 'This text has no English translation. The Chinese is shown.',
    end: 'End of text',
    favourite: 'Add {{article}} to favourites',
    unfavourite: 'Remove {{article}} from favourites',
    addNote: 'Add a note to {{article}}',
    copy: 'Copy {{article}}',
    copied: 'Copied with its reference',
    copyFailed: 'The clipboard refused. Select the text and use the Copy command instead.',
    favourited: 'Saved to favourites',
    unfavourited: 'Removed from favourites',
  },
  selection: {
    copy: 'Copy',
    favourite: 'Save to favourites',
    note: 'Add note',
    cancel: 'Cancel selection',
  },
  hits: {
    previous: 'Previous hit',
    next: 'Next hit',
    close: 'Stop highlighting',
    counter: 'Hit {{hit}}/{{hits}} · Result {{article}}/{{articles}}',
  },
};

export const zh: typeof en = {
  reader: {
    contents: '在目录中显示',
    about: '文件信息',
    noEnglish: '本文件没有英译本，现显示中文。',
    end: '全文完',
    favourite: '收藏{{article}}',
    unfavourite: '取消收藏{{article}}',
    addNote: '为{{article}}添加笔记',
    copy: '复制{{article}}',
    copied: '已复制，并附出处',
    copyFailed: '无法写入剪贴板。请选中文字后使用“复制”命令。',
    favourited: '已收藏',
    unfavourited: '已取消收藏',
  },
  selection: { copy: '复制', favourite: '收藏', note: '添加笔记', cancel: '取消选择' },
  hits: {
    previous: '上一处',
    next: '下一处',
    close: '关闭高亮',
    counter: '第 {{hit}}/{{hits}} 处 · 结果 {{article}}/{{articles}}',
  },
};
